import { createHash } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import type { Tx } from '../../db/database';
import { prepared } from '../../db/prepared';
import { type BookingRow, bookings } from '../../db/schema/bookings';
import type { Actor } from '../../http/context';
import { Problem } from '../../http/problem';

/** Stored with the booking, so that a retry finds it. A refused attempt stores nothing. */
export interface Attempt {
  readonly idempotencyKey: string;
  readonly requestDigest: string;
}

function digest(value: unknown): string {
  return createHash('sha256').update(JSON.stringify(value)).digest('base64url');
}

export function attemptOf(
  actor: Actor,
  { idempotencyKey, body }: { idempotencyKey?: string; body: unknown },
): Attempt | undefined {
  if (idempotencyKey === undefined) return undefined;
  return {
    idempotencyKey: digest([actor.id, idempotencyKey]),
    requestDigest: digest([idempotencyKey, body]),
  };
}

const key = sql.placeholder('key');

const waitForSameKey = prepared((db) =>
  db
    .select({ locked: sql`1` })
    .from(sql`pg_advisory_xact_lock(hashtextextended(${key}, 0))`)
    .prepare('wait_for_same_key'),
);

const bookingByKey = prepared((db) =>
  db.select().from(bookings).where(eq(bookings.idempotencyKey, key)).prepare('booking_by_key'),
);

/** What this attempt has already booked, waiting for it if it is still running. Call it first. */
export async function earlierBooking(
  tx: Tx,
  attempt: Attempt | undefined,
): Promise<BookingRow | undefined> {
  if (!attempt) return undefined;
  const values = { key: attempt.idempotencyKey };
  const [, [booking]] = await Promise.all([
    waitForSameKey(tx).execute(values),
    bookingByKey(tx).execute(values),
  ]);
  if (booking && booking.requestDigest !== attempt.requestDigest) {
    throw new Problem(422, 'idempotency_key_reused');
  }
  return booking;
}

import { createHash, randomUUID } from 'node:crypto';
import { MAX_ENTRIES_PER_BOOKING } from '@kickstand/contract';
import { isActive } from '@kickstand/domain';
import { eq } from 'drizzle-orm';
import type { Tx } from '../../db/database';
import type { BookingRow } from '../../db/schema/bookings';
import type { bookingUpdates, extraWork, internalNotes } from '../../db/schema/timeline';
import type { Context } from '../../http/context';
import { Problem } from '../../http/problem';
import { lockVisibleBooking } from '../bookings/access';

type EntryTable = typeof bookingUpdates | typeof extraWork | typeof internalNotes;

interface Addition {
  readonly params: { readonly id: string };
  readonly body: unknown;
  readonly idempotencyKey?: string;
}

/** How much of an id stands for the key. The rest stands for what was sent under it. */
const KEY_PART = 28;

/** The same request under the same key gets the same id, which is how a retry is known. */
function idOf({ params, body, idempotencyKey }: Addition): string {
  if (idempotencyKey === undefined) return randomUUID();
  const hexOf = (value: unknown): string =>
    createHash('sha256').update(JSON.stringify(value)).digest('hex');
  const ofKey = hexOf([params.id, idempotencyKey]).replace(
    /(.{8})(.{4})(.{3})(.{3})(.{4}).*/,
    '$1-$2-8$3-8$4-$5',
  );
  return ofKey + hexOf([idempotencyKey, body]).slice(0, 8);
}

/** Locks the booking and has `add` write its new entry, unless an earlier try already did. */
export async function addOnce(
  { actor }: Context,
  tx: Tx,
  table: EntryTable,
  request: Addition,
  add: (booking: BookingRow, entry: { id: string; bookingId: string }) => Promise<void>,
): Promise<void> {
  const booking = await lockVisibleBooking(tx, actor, request.params.id);
  const id = idOf(request);
  const entries = await tx
    .select({ id: table.id })
    .from(table)
    .where(eq(table.bookingId, booking.id));
  const earlier = entries.find((entry) => entry.id.startsWith(id.slice(0, KEY_PART)));
  if (earlier?.id === id) return;
  if (earlier) throw new Problem(422, 'idempotency_key_reused');
  if (entries.length >= MAX_ENTRIES_PER_BOOKING) {
    throw new Problem(409, 'too_many_entries', { values: { max: MAX_ENTRIES_PER_BOOKING } });
  }
  await add(booking, { id, bookingId: booking.id });
}

export function refuseIfFinished({ status }: BookingRow): void {
  if (!isActive(status)) throw new Problem(409, 'booking_finished');
}

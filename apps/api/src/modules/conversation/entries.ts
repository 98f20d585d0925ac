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

/** The same request under the same key gets the same id, which is how a retry is known. */
function idOf({ params, body, idempotencyKey }: Addition): string {
  if (idempotencyKey === undefined) return randomUUID();
  const hex = createHash('sha256')
    .update(JSON.stringify([params.id, idempotencyKey, body]))
    .digest('hex');
  return hex.replace(/(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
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
  if (entries.some((entry) => entry.id === id)) return;
  if (entries.length >= MAX_ENTRIES_PER_BOOKING) {
    throw new Problem(409, 'too_many_entries', { values: { max: MAX_ENTRIES_PER_BOOKING } });
  }
  await add(booking, { id, bookingId: booking.id });
}

export function refuseIfFinished({ status }: BookingRow): void {
  if (!isActive(status)) throw new Problem(409, 'booking_finished');
}

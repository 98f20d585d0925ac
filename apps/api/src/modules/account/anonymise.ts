import { inArray, type SQL } from 'drizzle-orm';
import type { Tx } from '../../db/database';
import { bookings } from '../../db/schema/bookings';
import { ratings } from '../../db/schema/ratings';
import { bookingUpdates, extraWork } from '../../db/schema/timeline';

/** Keeps what the workshop's figures need, and clears the customer and all free text. */
export async function anonymiseBookings(tx: Tx, where: SQL): Promise<void> {
  const ids = tx.select({ id: bookings.id }).from(bookings).where(where);
  await Promise.all([
    tx.update(bookingUpdates).set({ text: null }).where(inArray(bookingUpdates.bookingId, ids)),
    tx.update(extraWork).set({ description: null }).where(inArray(extraWork.bookingId, ids)),
    tx.update(ratings).set({ ownerId: null, comment: null }).where(inArray(ratings.bookingId, ids)),
  ]);
  // Last, since it cuts the links that `where` finds them by.
  await tx
    .update(bookings)
    .set({
      ownerId: null,
      guestId: null,
      motorcycleId: null,
      plate: null,
      model: null,
      problem: null,
      contactPhone: null,
      cancelReason: null,
      workDone: null,
      idempotencyKey: null,
      requestDigest: null,
    })
    .where(where);
}

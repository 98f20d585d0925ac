import { and, inArray } from 'drizzle-orm';
import type { Tx } from '../../db/database';
import { bookings, isActiveStatus } from '../../db/schema/bookings';
import { ratings } from '../../db/schema/ratings';
import { bookingUpdates, extraWork, internalNotes } from '../../db/schema/timeline';
import type { Context } from '../../http/context';
import { Problem } from '../../http/problem';
import { bookingChanged, publish } from '../live/publish';
import { type Keeper, keptBy, lockGarage } from './keeper';
import { applyTransition } from './status';

/** However soon they start: nobody would come for them. */
async function cancelActiveBookings(ctx: Context, tx: Tx, keeper: Keeper): Promise<void> {
  await lockGarage(tx, keeper);
  const active = await tx
    .select()
    .from(bookings)
    .where(and(keptBy(bookings, keeper), isActiveStatus(bookings.status)))
    .for('no key update');
  if (active.some(({ status }) => status === 'in_progress')) {
    throw new Problem(409, 'ownerId' in keeper ? 'service_in_progress' : 'guest_in_progress');
  }
  for (const booking of active) await applyTransition(ctx, tx, booking, { status: 'cancelled' });
}

/** Keeps what the workshop's figures need, and clears the customer and all free text. */
export async function eraseFromBookings(ctx: Context, tx: Tx, keeper: Keeper): Promise<void> {
  await cancelActiveBookings(ctx, tx, keeper);
  const ids = tx.select({ id: bookings.id }).from(bookings).where(keptBy(bookings, keeper));
  await Promise.all([
    tx.update(bookingUpdates).set({ text: null }).where(inArray(bookingUpdates.bookingId, ids)),
    tx.update(extraWork).set({ description: null }).where(inArray(extraWork.bookingId, ids)),
    tx.update(ratings).set({ ownerId: null, comment: null }).where(inArray(ratings.bookingId, ids)),
    tx.delete(internalNotes).where(inArray(internalNotes.bookingId, ids)),
  ]);
  // Last, since it cuts the links that the bookings are found by.
  const erased = await tx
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
    .where(keptBy(bookings, keeper))
    .returning({
      id: bookings.id,
      ownerId: bookings.ownerId,
      unitId: bookings.unitId,
      status: bookings.status,
    });
  // One message has a unit's open screens read again, and so forget the name.
  const onePerUnit = new Map(erased.map((booking) => [booking.unitId, bookingChanged(booking)]));
  await publish(tx, [...onePerUnit.values()]);
}

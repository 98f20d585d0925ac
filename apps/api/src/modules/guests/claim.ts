import { and, eq, gt } from 'drizzle-orm';
import type { Tx } from '../../db/database';
import { violatedConstraint } from '../../db/errors';
import { bookings } from '../../db/schema/bookings';
import { claimCodes } from '../../db/schema/claim-codes';
import { guests } from '../../db/schema/guests';
import { type MotorcycleRow, motorcycles } from '../../db/schema/motorcycles';
import type { Handler } from '../../http/context';
import { fieldProblem, Problem } from '../../http/problem';
import { limitClaimTries } from '../auth/limits';
import { lockGarage, refuseIfGarageFull, withSamePlate } from '../bookings/keeper';
import { lockGuest, lockOwner } from '../bookings/locks';
import { bookingChanged, publish } from '../live/publish';
import { hashClaimCode } from './codes';

async function lockClaimed(
  tx: Tx,
  codeHash: string,
  now: Date,
): Promise<{ guestId: string; bike: MotorcycleRow; isLastBike: boolean }> {
  const [code] = await tx
    .select({ motorcycleId: motorcycles.id, guestId: motorcycles.guestId })
    .from(claimCodes)
    .innerJoin(motorcycles, eq(motorcycles.id, claimCodes.motorcycleId))
    .where(and(eq(claimCodes.codeHash, codeHash), gt(claimCodes.expiresAt, now)));
  const guest = code?.guestId ? await lockGuest(tx, code.guestId) : undefined;
  // Whoever used the code first has taken the motorcycle out of the guest's garage by now.
  const garage = guest ? await lockGarage(tx, { guestId: guest.id }) : [];
  const bike = garage.find(({ id }) => id === code?.motorcycleId);
  if (!guest || !bike) throw fieldProblem('code', { code: 'claim_code_wrong' });
  return { guestId: guest.id, bike, isLastBike: garage.length === 1 };
}

/** The rider's own details stay; only a higher reading is taken over. */
async function merge(tx: Tx, claimed: MotorcycleRow, own: MotorcycleRow, now: Date): Promise<void> {
  if (claimed.mileageKm > own.mileageKm) {
    const { mileageKm, mileageAt, mileageBookingId } = claimed;
    await tx
      .update(motorcycles)
      .set({ mileageKm, mileageAt, mileageBookingId, updatedAt: now })
      .where(eq(motorcycles.id, own.id));
  }
  await tx.delete(motorcycles).where(eq(motorcycles.id, claimed.id));
}

function explainDoubleBooking(error: unknown): never {
  const isClash = violatedConstraint(error) === 'bookings_one_active_per_motorcycle';
  throw isClash ? fieldProblem('code', { code: 'claim_both_booked' }, 409) : error;
}

export const claimMotorcycle: Handler<'claimMotorcycle'> = async (ctx, { body }) => {
  const { db, now } = ctx;
  const ownerId = ctx.actor.id;
  await limitClaimTries(ctx, ownerId);
  const codeHash = await hashClaimCode(db, body.code);
  return ctx
    .transaction(async (tx) => {
      if (!(await lockOwner(tx, ownerId))) throw new Problem(403, 'forbidden');
      const { guestId, bike, isLastBike } = await lockClaimed(tx, codeHash, now);
      const garage = await lockGarage(tx, { ownerId });
      const own = withSamePlate(garage, bike.plate);
      if (!own) refuseIfGarageFull(garage.length);
      const motorcycleId = (own ?? bike).id;

      const moved = await tx
        .update(bookings)
        .set({ ownerId, guestId: null, motorcycleId })
        .where(eq(bookings.motorcycleId, bike.id))
        .returning();
      await tx.delete(claimCodes).where(eq(claimCodes.motorcycleId, bike.id));
      if (own) await merge(tx, bike, own, now);
      else
        await tx
          .update(motorcycles)
          .set({ ownerId, guestId: null, updatedAt: now })
          .where(eq(motorcycles.id, bike.id));
      if (isLastBike) await tx.delete(guests).where(eq(guests.id, guestId));
      await publish(tx, moved.map(bookingChanged));
      return { motorcycleId, merged: own !== undefined };
    })
    .catch(explainDoubleBooking);
};

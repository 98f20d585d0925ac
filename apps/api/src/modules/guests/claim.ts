import { and, eq, getTableColumns, gt } from 'drizzle-orm';
import type { Tx } from '../../db/database';
import { violatedConstraint } from '../../db/errors';
import { bookings } from '../../db/schema/bookings';
import { claimCodes } from '../../db/schema/claim-codes';
import { guests } from '../../db/schema/guests';
import { type MotorcycleRow, motorcycles } from '../../db/schema/motorcycles';
import type { Handler, Reply } from '../../http/context';
import { fieldProblem, Problem } from '../../http/problem';
import { limitClaimTries } from '../auth/limits';
import { lockGarage, refuseIfGarageFull, withSamePlate } from '../bookings/keeper';
import { lockGuest, lockOwner } from '../bookings/locks';
import { bookingChanged, publish } from '../live/publish';
import { hashClaimCode } from './codes';

type Claimed = Reply<'claimMotorcycle'>;

/** The motorcycle that a code was printed for, whoever has it now. */
async function motorcycleOfCode(
  tx: Tx,
  codeHash: string,
  now: Date,
): Promise<MotorcycleRow | undefined> {
  const [bike] = await tx
    .select(getTableColumns(motorcycles))
    .from(claimCodes)
    .innerJoin(motorcycles, eq(motorcycles.id, claimCodes.motorcycleId))
    .where(and(eq(claimCodes.codeHash, codeHash), gt(claimCodes.expiresAt, now)));
  return bike;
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
  await tx
    .update(claimCodes)
    .set({ motorcycleId: own.id })
    .where(eq(claimCodes.motorcycleId, claimed.id));
  await tx.delete(motorcycles).where(eq(motorcycles.id, claimed.id));
}

async function takeOver(tx: Tx, ownerId: string, bike: MotorcycleRow, now: Date): Promise<Claimed> {
  const garage = await lockGarage(tx, { ownerId });
  const own = withSamePlate(garage, bike.plate);
  if (!own) refuseIfGarageFull(garage.length);
  const motorcycleId = (own ?? bike).id;
  const moved = await tx
    .update(bookings)
    .set({ ownerId, guestId: null, motorcycleId })
    .where(eq(bookings.motorcycleId, bike.id))
    .returning();
  if (own) await merge(tx, bike, own, now);
  else
    await tx
      .update(motorcycles)
      .set({ ownerId, guestId: null, updatedAt: now })
      .where(eq(motorcycles.id, bike.id));
  await publish(tx, moved.map(bookingChanged));
  return { motorcycleId, merged: own !== undefined };
}

/** A code is spent once its motorcycle has an owner. Only they, retrying, get an answer from it. */
async function claim(tx: Tx, ownerId: string, codeHash: string, now: Date): Promise<Claimed> {
  if (!(await lockOwner(tx, ownerId))) throw new Problem(403, 'forbidden');
  const guestId = (await motorcycleOfCode(tx, codeHash, now))?.guestId;
  const guestsBikes =
    guestId && (await lockGuest(tx, guestId)) ? await lockGarage(tx, { guestId }) : [];
  // Read again, now that whoever was using the code at the same moment has finished.
  const bike = await motorcycleOfCode(tx, codeHash, now);
  if (bike?.ownerId === ownerId) return { motorcycleId: bike.id, merged: false };
  if (!bike?.guestId) throw fieldProblem('code', { code: 'claim_code_wrong' });
  const claimed = await takeOver(tx, ownerId, bike, now);
  if (guestsBikes.length === 1) await tx.delete(guests).where(eq(guests.id, bike.guestId));
  return claimed;
}

function explainDoubleBooking(error: unknown): never {
  const isClash = violatedConstraint(error) === 'bookings_one_active_per_motorcycle';
  throw isClash ? fieldProblem('code', { code: 'claim_both_booked' }, 409) : error;
}

export const claimMotorcycle: Handler<'claimMotorcycle'> = async (ctx, { body }) => {
  const { db, actor, now } = ctx;
  await limitClaimTries(ctx, actor.id);
  const codeHash = await hashClaimCode(db, body.code);
  return ctx.transaction((tx) => claim(tx, actor.id, codeHash, now)).catch(explainDoubleBooking);
};

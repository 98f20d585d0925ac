import { eq } from 'drizzle-orm';
import { violatedConstraint } from '../../db/errors';
import { only } from '../../db/rows';
import { motorcycles } from '../../db/schema/motorcycles';
import type { Handler } from '../../http/context';
import { fieldProblem, Problem } from '../../http/problem';
import { refuseIfGarageFull } from '../bookings/keeper';
import { lockOwner, lockOwnMotorcycle } from '../bookings/locks';
import { recordReading } from '../bookings/mileage';
import { readMotorcycle } from './read';

function explainPlateClash(error: unknown): never {
  const isClash = violatedConstraint(error) === 'motorcycles_plate_per_owner';
  throw isClash ? fieldProblem('plate', { code: 'plate_taken' }, 409) : error;
}

export const createMotorcycle: Handler<'createMotorcycle'> = (
  { transaction, actor, now },
  { body },
) =>
  transaction(async (tx) => {
    if (!(await lockOwner(tx, actor.id))) throw new Problem(403, 'forbidden');
    refuseIfGarageFull(await tx.$count(motorcycles, eq(motorcycles.ownerId, actor.id)));
    const values = { ...body, ownerId: actor.id, mileageAt: now, createdAt: now, updatedAt: now };
    return {
      ...only(await tx.insert(motorcycles).values(values).returning()),
      activeBooking: null,
      nearestDue: null,
    };
  }).catch(explainPlateClash);

export const updateMotorcycle: Handler<'updateMotorcycle'> = (
  { transaction, actor, now },
  { params, body },
) =>
  transaction(async (tx) => {
    const bike = await lockOwnMotorcycle(tx, actor.id, params.id);
    const { mileageKm = bike.mileageKm } = body;
    if (mileageKm !== bike.mileageKm)
      await recordReading(tx, { motorcycleId: bike.id, bookingId: null, mileageKm }, now);
    await tx
      .update(motorcycles)
      .set({ ...body, updatedAt: now })
      .where(eq(motorcycles.id, bike.id));
    return readMotorcycle(tx, actor.id, bike.id, now);
  }).catch(explainPlateClash);

export const deleteMotorcycle: Handler<'deleteMotorcycle'> = (
  { transaction, actor, now },
  { params },
) =>
  transaction(async (tx) => {
    const { id } = await lockOwnMotorcycle(tx, actor.id, params.id);
    const { activeBooking } = await readMotorcycle(tx, actor.id, id, now);
    if (activeBooking) throw new Problem(409, 'motorcycle_in_use');
    await tx.delete(motorcycles).where(eq(motorcycles.id, id));
  });

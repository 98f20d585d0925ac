import { canEditRating, ratingRefusal } from '@kickstand/domain';
import { eq } from 'drizzle-orm';
import { only } from '../../db/rows';
import { ratings } from '../../db/schema/ratings';
import type { Handler } from '../../http/context';
import { found, Problem, refuseIf } from '../../http/problem';
import { lockVisibleBooking } from '../bookings/access';

export const createRating: Handler<'createRating'> = (
  { transaction, actor, now },
  { params, body },
) =>
  transaction(async (tx) => {
    const { id, status, unitId } = await lockVisibleBooking(tx, actor, params.id);
    refuseIf(ratingRefusal(status, (await tx.$count(ratings, eq(ratings.bookingId, id))) > 0));
    const values = { ...body, bookingId: id, unitId, ownerId: actor.id, createdAt: now };
    return only(await tx.insert(ratings).values(values).returning());
  });

export const updateRating: Handler<'updateRating'> = (
  { transaction, actor, now },
  { params, body },
) =>
  transaction(async (tx) => {
    const ofBooking = eq(ratings.bookingId, (await lockVisibleBooking(tx, actor, params.id)).id);
    const [rating] = await tx.select().from(ratings).where(ofBooking);
    if (!canEditRating(found(rating), now)) throw new Problem(409, 'rating_locked');
    return only(await tx.update(ratings).set(body).where(ofBooking).returning());
  });

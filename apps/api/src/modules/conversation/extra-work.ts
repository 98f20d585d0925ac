import { and, eq } from 'drizzle-orm';
import type { Tx } from '../../db/database';
import type { BookingRow } from '../../db/schema/bookings';
import { extraWork } from '../../db/schema/timeline';
import type { Context, Handler } from '../../http/context';
import { found, Problem } from '../../http/problem';
import { lockVisibleBooking } from '../bookings/access';
import { readBookingDetail } from '../bookings/detail';
import { currencyOfUnit } from '../bookings/status';
import { announceBooking } from '../notices/announce';
import { addOnce, refuseIfFinished } from './entries';

export const proposeExtraWork: Handler<'proposeExtraWork'> = (ctx, input) =>
  ctx.transaction(async (tx) => {
    const { description, priceMinor } = input.body;
    await addOnce(ctx, tx, extraWork, input, async (booking, entry) => {
      refuseIfFinished(booking);
      const currency = await currencyOfUnit(tx, booking.unitId, 'priceMinor');
      await tx
        .insert(extraWork)
        .values({ ...entry, description, priceMinor, currency, proposedAt: ctx.now });
      await announceBooking(ctx, tx, booking, 'extra_work', {
        detail: description,
        price: { minor: priceMinor, currency },
      });
    });
    return readBookingDetail(tx, ctx.actor, input.params.id);
  });

/** The booking's lock covers its proposals, so of two answers at once one comes second. */
async function lockProposal(
  { actor }: Context,
  tx: Tx,
  params: { id: string; workId: string },
): Promise<{ booking: BookingRow; work: typeof extraWork.$inferSelect }> {
  const booking = await lockVisibleBooking(tx, actor, params.id);
  const [work] = await tx
    .select()
    .from(extraWork)
    .where(and(eq(extraWork.id, params.workId), eq(extraWork.bookingId, booking.id)));
  return { booking, work: found(work) };
}

export const answerExtraWork: Handler<'answerExtraWork'> = (ctx, { params, body }) =>
  ctx.transaction(async (tx) => {
    const { actor, now } = ctx;
    const { booking, work } = await lockProposal(ctx, tx, params);
    const isRetry = work.approved === body.approved && work.answeredByUserId === actor.id;
    if (!isRetry) {
      if (work.approved !== null) throw new Problem(409, 'already_answered');
      refuseIfFinished(booking);
      const answeredVia = actor.role === 'owner' ? 'app' : 'phone';
      await tx
        .update(extraWork)
        .set({ ...body, answeredVia, answeredByUserId: actor.id, answeredAt: now })
        .where(eq(extraWork.id, work.id));
      await announceBooking(ctx, tx, booking);
    }
    return readBookingDetail(tx, actor, booking.id);
  });

export const withdrawExtraWork: Handler<'withdrawExtraWork'> = (ctx, { params }) =>
  ctx.transaction(async (tx) => {
    const { booking, work } = await lockProposal(ctx, tx, params);
    if (work.approved !== null) throw new Problem(409, 'already_answered');
    refuseIfFinished(booking);
    await tx.delete(extraWork).where(eq(extraWork.id, work.id));
    await announceBooking(ctx, tx, booking, 'update', {
      detail: work.description,
      withdrawn: true,
    });
    return readBookingDetail(tx, ctx.actor, booking.id);
  });

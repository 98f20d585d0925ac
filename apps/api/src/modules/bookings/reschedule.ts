import { rescheduleRefusal } from '@kickstand/domain';
import { wallClock } from '@kickstand/domain/scheduling/zone';
import type { Tx } from '../../db/database';
import type { BookingRow } from '../../db/schema/bookings';
import { bookingUpdates } from '../../db/schema/timeline';
import type { Context, Handler } from '../../http/context';
import { Problem, refuseIf } from '../../http/problem';
import { announceBooking } from '../notices/announce';
import { reserveSlot } from '../scheduling/reserve';
import { lockKeepersOf, readVisibleBooking } from './access';
import { readBookingDetail } from './detail';
import { lockUnit } from './locks';
import { updateBooking } from './update';

/** The day that is left needs no lock: giving a slot back can never overfill it. */
async function move(ctx: Context, tx: Tx, booking: BookingRow, startsAt: Date): Promise<void> {
  const { id, durationMinutes } = booking;
  const unit = await lockUnit(tx, booking.unitId);
  if (!unit.active) throw new Problem(409, 'unit_inactive');
  const work = { start: startsAt.getTime(), durationMinutes, movingBookingId: id };
  await reserveSlot(tx, unit, work, ctx.now);

  const moved = await updateBooking(tx, booking, {
    startsAt,
    ...wallClock(startsAt, unit.timezone),
    // A walk-in that is given a slot has become a booking made by staff.
    source: booking.source === 'walk_in' ? 'phone' : booking.source,
    revision: booking.revision + 1,
    scheduledAt: ctx.now,
    remindedAt: null,
    expectedReadyAt: null,
  });
  await tx.insert(bookingUpdates).values({
    bookingId: id,
    kind: 'rescheduled',
    announcedAt: startsAt,
    byUserId: ctx.actor.id,
    at: ctx.now,
  });
  await announceBooking(ctx, tx, moved, 'rescheduled');
}

export const rescheduleBooking: Handler<'rescheduleBooking'> = (ctx, { params, body }) =>
  ctx.transaction(async (tx) => {
    await lockKeepersOf(tx, ctx.actor, params.id);
    // Every change to an active booking holds its motorcycle's lock, so this second look stays true.
    const booking = await readVisibleBooking({ db: tx, actor: ctx.actor }, params.id);
    // A retry after a lost reply finds the booking already there, and changes nothing.
    const isThere =
      booking.status === 'scheduled' && booking.startsAt.getTime() === body.startsAt.getTime();
    if (!isThere) {
      refuseIf(rescheduleRefusal(booking, ctx.actor.role, ctx.now));
      await move(ctx, tx, booking, body.startsAt);
    }
    return readBookingDetail(tx, ctx.actor, booking.id);
  });

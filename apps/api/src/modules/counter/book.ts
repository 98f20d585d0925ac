import { hasLiftFor, type WorkshopDay } from '@kickstand/domain/scheduling/slots';
import { wallClock } from '@kickstand/domain/scheduling/zone';
import type { Db, Tx } from '../../db/database';
import type { BookingRow } from '../../db/schema/bookings';
import type { Handler, Reply } from '../../http/context';
import { found } from '../../http/problem';
import { attemptOf, earlierBooking } from '../bookings/idempotency';
import { placeBooking } from '../bookings/place';
import { applyTransition } from '../bookings/status';
import { type Diary, type DiaryQuery, readDiary } from '../scheduling/diary';
import { ownUnitId, readUnit } from '../units/read';
import { lockCustomer, lockCustomersMotorcycle } from './keeper';

async function readToday(
  db: Db,
  unitId: string,
  now: Date,
  extra: Partial<DiaryQuery>,
): Promise<Diary & { today: WorkshopDay }> {
  const date = wallClock(now, (await readUnit(db, unitId)).timezone).localDate;
  const diary = await readDiary(db, { unitId, first: date, last: date, ...extra });
  return { ...diary, today: diary.day(date) };
}

export const checkLifts: Handler<'checkLifts'> = async ({ db, actor, now }, { params, query }) => {
  const { today, service } = await readToday(db, ownUnitId(actor, params.id), now, query);
  const { durationMinutes } = found(service);
  return { liftFree: hasLiftFor(today, { start: now.getTime(), durationMinutes }) };
};

async function withWarning(tx: Tx, booking: BookingRow): Promise<Reply<'bookAtCounter'>> {
  const { id, unitId, source, startsAt, durationMinutes } = booking;
  if (source !== 'walk_in') return { ...booking, warning: null };
  const { today } = await readToday(tx, unitId, startsAt, { withoutBookingId: id });
  const hasLift = hasLiftFor(today, { start: startsAt.getTime(), durationMinutes });
  return { ...booking, warning: hasLift ? null : 'no_lift_free' };
}

export const bookAtCounter: Handler<'bookAtCounter'> = (ctx, input) =>
  ctx.transaction(async (tx) => {
    const { actor, now } = ctx;
    const { body } = input;
    const unitId = ownUnitId(actor, input.params.id);
    const attempt = attemptOf(actor, input);
    const earlier = await earlierBooking(tx, attempt);
    if (earlier) return withWarning(tx, earlier);

    const { keeper, phone } = await lockCustomer(tx, unitId, body, now);
    const booking = await placeBooking(ctx, tx, {
      ...body,
      motorcycle: await lockCustomersMotorcycle(tx, keeper, body, now),
      unitId,
      startsAt: body.startsAt ?? now,
      contactPhone: phone,
      attempt,
    });
    return withWarning(
      tx,
      body.startNow ? await applyTransition(ctx, tx, booking, { status: 'in_progress' }) : booking,
    );
  });

import { addDays, datesBetween } from '@kickstand/domain';
import type { Slot } from '@kickstand/domain/scheduling/day-plan';
import { offersService } from '@kickstand/domain/scheduling/offer';
import {
  bookableDates,
  freeSlots,
  isTakingBookings,
  type WorkshopDay,
} from '@kickstand/domain/scheduling/slots';
import type { Context, Handler, Input } from '../../http/context';
import { found } from '../../http/problem';
import { readVisibleBooking } from '../bookings/access';
import { browseDiary, type Diary, type DiaryQuery } from './diary';

type WantedWork = Input<'getAvailability'>['query'];

interface Offer {
  readonly diary: Diary;
  freeOn(day: WorkshopDay): Slot[];
}

async function readOffer(ctx: Context, range: DiaryQuery, wanted: WantedWork): Promise<Offer> {
  const moving = wanted.bookingId ? await readVisibleBooking(ctx, wanted.bookingId) : undefined;
  const serviceTypeId = moving ? undefined : wanted.serviceTypeId;
  const diary = await browseDiary(ctx.db, {
    ...range,
    serviceTypeId,
    withoutBookingId: moving?.id,
  });
  const { unit } = diary;
  const service = serviceTypeId ? { id: serviceTypeId, ...found(diary.service) } : undefined;
  const isOpen = unit.active && (!service || offersService(unit, service));
  const duration = (moving ?? service)?.durationMinutes ?? unit.slotMinutes;
  return { diary, freeOn: (day) => (isOpen ? freeSlots(day, duration, ctx.now) : []) };
}

export const listSlots: Handler<'listSlots'> = async (ctx, { params, query }) => {
  const { date } = query;
  const { diary, freeOn } = await readOffer(
    ctx,
    { unitId: params.id, first: date, last: date },
    query,
  );
  return {
    items: freeOn(diary.day(date)).map(({ start, localTime }) => ({
      startsAt: new Date(start),
      localTime,
    })),
  };
};

export const getAvailability: Handler<'getAvailability'> = async (ctx, { params, query }) => {
  // The unit's zone comes with its diary, so a day more is read at each end, which covers any zone.
  const inUtc = bookableDates('UTC', ctx.now);
  const range = { first: addDays(inUtc.first, -1), last: addDays(inUtc.last, 1) };
  const { diary, freeOn } = await readOffer(ctx, { unitId: params.id, ...range }, query);
  const { first, last } = bookableDates(diary.unit.timezone, ctx.now);
  return {
    items: datesBetween(first, last).map((date) => {
      const day = diary.day(date);
      return { date, freeSlots: freeOn(day).length, closed: !isTakingBookings(day.plan, ctx.now) };
    }),
  };
};

import { dateField, idField, ROLES } from '@kickstand/domain';
import * as v from 'valibot';
import { defineRoutes } from '../route';
import { instant, page } from '../shapes';

const wantedWork = {
  /** Where a unit counts lifts, the service's duration decides which slots are free. */
  serviceTypeId: v.optional(idField),
  /** When moving a booking: its duration is used, and it does not stand in its own way. */
  bookingId: v.optional(idField),
};

export const slotSchema = v.object({ startsAt: instant, localTime: v.string() });
export type Slot = v.InferOutput<typeof slotSchema>;

export const calendarDaySchema = v.object({
  date: v.string(),
  freeSlots: v.number(),
  /** Tells a day with no slots at all from one that is full. */
  closed: v.boolean(),
});
export type CalendarDay = v.InferOutput<typeof calendarDaySchema>;

export const schedulingRoutes = defineRoutes({
  listSlots: {
    method: 'GET',
    path: '/units/:id/slots',
    summary: 'A day’s free times',
    access: ROLES,
    query: v.object({ date: dateField, ...wantedWork }),
    reply: page(slotSchema),
  },
  getAvailability: {
    method: 'GET',
    path: '/units/:id/availability',
    summary: 'How many times are free on each day that can be booked',
    access: ROLES,
    query: v.object(wantedWork),
    reply: page(calendarDaySchema),
  },
});

import { BOOKING_STATUSES, dateField } from '@kickstand/domain';
import * as v from 'valibot';
import { bookingSchema } from '../booking';
import { defineRoutes } from '../route';
import { page } from '../shapes';

export const workshopRoutes = defineRoutes({
  getAgenda: {
    method: 'GET',
    path: '/units/:id/agenda',
    summary: 'A day’s bookings by time, after those left unfinished on earlier days',
    access: ['staff', 'admin'],
    query: v.object({ date: dateField, status: v.optional(v.picklist(BOOKING_STATUSES)) }),
    reply: page(v.object({ ...bookingSchema.entries, overdue: v.boolean() })),
  },
});

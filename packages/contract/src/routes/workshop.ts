import { BOOKING_STATUSES, dateField } from '@kickstand/domain';
import { searchField } from '@kickstand/domain/search';
import * as v from 'valibot';
import { jobSchema } from '../job';
import { defineRoutes } from '../route';
import { page } from '../shapes';

export const MAX_SEARCH_RESULTS = 30;

const dayLoadSchema = v.object({
  date: v.string(),
  /** Neither cancelled nor missed, walk-ins included. */
  jobs: v.number(),
  /** How many of them start in each hour from midnight. */
  jobsByHour: v.array(v.number()),
  workMinutes: v.number(),
  /** The share of the day's places or lift time, whichever is greater. Null on a closed day. */
  load: v.nullable(v.number()),
  closures: v.array(v.string()),
});
export type DayLoad = v.InferOutput<typeof dayLoadSchema>;

const access = ['staff', 'admin'] as const;

export const workshopRoutes = defineRoutes({
  getAgenda: {
    method: 'GET',
    path: '/units/:id/agenda',
    summary: 'A day’s bookings by time, with those carried over. Without a date, today’s',
    access,
    query: v.object({
      date: v.optional(dateField),
      status: v.optional(v.picklist(BOOKING_STATUSES)),
    }),
    reply: v.object({ ...page(jobSchema).entries, date: v.string(), today: v.string() }),
  },
  getWeek: {
    method: 'GET',
    path: '/units/:id/week',
    summary: 'How full each of seven days is, from a date or from today',
    access,
    query: v.object({ from: v.optional(dateField) }),
    reply: v.object({ ...page(dayLoadSchema).entries, today: v.string() }),
  },
  searchJobs: {
    method: 'GET',
    path: '/units/:id/search',
    summary: 'The unit’s latest bookings with that text in their plate, protocol, name or phone',
    access,
    query: v.object({ q: searchField }),
    reply: v.object({ ...page(jobSchema).entries, more: v.boolean() }),
  },
});

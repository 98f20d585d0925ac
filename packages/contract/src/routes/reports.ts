import { BOOKING_SOURCES, BOOKING_STATUSES, dateField, idField } from '@kickstand/domain';
import { REPORT_STEPS } from '@kickstand/domain/report';
import * as v from 'valibot';
import { defineRoutes } from '../route';
import { id, page, paging } from '../shapes';

/** Null where there is nothing to divide by. */
const ratio = v.nullable(v.number());

const figuresSchema = v.object({
  bookings: v.number(),
  byStatus: v.object(v.entriesFromList(BOOKING_STATUSES, v.number())),
  bySource: v.object(v.entriesFromList(BOOKING_SOURCES, v.number())),
  slotsOffered: v.number(),
  slotsUsed: v.number(),
  slotUse: ratio,
  noShowRate: ratio,
  averageTurnaroundMinutes: ratio,
  ratings: v.number(),
  averageStars: ratio,
  /** How many gave one star, two stars and so on. */
  stars: v.array(v.number()),
});
export type Figures = v.InferOutput<typeof figuresSchema>;

const period = { from: v.string(), to: v.string() };

const reportedRatingSchema = v.object({
  id,
  localDate: v.string(),
  unitName: v.string(),
  protocol: v.string(),
  serviceName: v.string(),
  stars: v.number(),
  comment: v.nullable(v.string()),
});
export type ReportedRating = v.InferOutput<typeof reportedRatingSchema>;

const reportSchema = v.object({
  ...period,
  step: v.picklist(REPORT_STEPS),
  total: figuresSchema,
  periods: v.array(v.object({ ...period, ...figuresSchema.entries })),
  units: v.array(v.object({ id, name: v.string(), ...figuresSchema.entries })),
  turnaround: v.object({
    medianMinutes: ratio,
    /** Each band runs from the one before it. The last has no end. */
    spread: v.array(v.object({ underMinutes: v.nullable(v.number()), jobs: v.number() })),
  }),
  latestComments: v.array(reportedRatingSchema),
});
export type Report = v.InferOutput<typeof reportSchema>;

const ratingAverageSchema = v.object({
  id,
  name: v.string(),
  ratings: v.number(),
  averageStars: ratio,
});
export type RatingAverage = v.InferOutput<typeof ratingAverageSchema>;

export const REPORT_TABLES = ['periods', 'units', 'comments'] as const;

const scope = {
  /** Dates at each unit, both included. */
  from: dateField,
  to: dateField,
  /** The whole chain, unless given. */
  unitId: v.optional(idField),
};

export const reportRoutes = defineRoutes({
  getReport: {
    method: 'GET',
    path: '/report',
    summary: 'How a unit, or the whole chain, did in a period',
    access: ['admin'],
    query: v.object(scope),
    reply: reportSchema,
  },
  exportReport: {
    method: 'GET',
    path: '/report.csv',
    summary: 'A report’s figures by period or by unit, or its comments, as CSV',
    access: ['admin'],
    query: v.object({ ...scope, table: v.optional(v.picklist(REPORT_TABLES), 'periods') }),
    download: 'text/csv',
  },
  listRatingAverages: {
    method: 'GET',
    path: '/report/ratings',
    summary: 'Each unit’s average stars, over all time',
    access: ['admin'],
    reply: page(ratingAverageSchema),
  },
  listUnitRatings: {
    method: 'GET',
    path: '/report/ratings/:id',
    summary: 'A unit’s ratings, newest first',
    access: ['admin'],
    query: v.object(paging),
    reply: page(reportedRatingSchema),
  },
});

import { DISTANCE_UNITS } from '@kickstand/domain';
import * as v from 'valibot';
import { bookingSchema } from './booking';
import { moment } from './shapes';

/** A booking as its unit sees it in a list: on the board, in a search, on the day sheet. */
export const jobSchema = v.object({
  ...bookingSchema.entries,
  customerName: v.nullable(v.string()),
  contactPhone: v.nullable(v.string()),
  problem: v.nullable(v.string()),
  expectedReady: v.nullable(moment),
  /** Extra work has been proposed and not answered. */
  awaitingAnswer: v.boolean(),
  distanceUnit: v.picklist(DISTANCE_UNITS),
  /** Not started after its time, or not finished after the time that was promised. */
  late: v.boolean(),
  overdue: v.boolean(),
});
export type Job = v.InferOutput<typeof jobSchema>;

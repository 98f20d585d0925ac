import { DISTANCE_UNITS } from '@kickstand/domain';
import { DUE_STATES } from '@kickstand/domain/logbook';
import * as v from 'valibot';
import { id } from './shapes';

const maybeNumber = v.nullable(v.number());
const maybeText = v.nullable(v.string());

/** The part of a logbook line that a buyer may see. What is about a visit is null on a rider's own. */
const serviceFacts = {
  source: v.picklist(['workshop', 'rider']),
  date: v.string(),
  mileageKm: maybeNumber,
  description: v.string(),
  unitName: maybeText,
  plate: maybeText,
  model: maybeText,
};

/** A completed visit, whose `id` is the booking's, or an entry of the rider's own. */
export const logbookLineSchema = v.object({
  id,
  ...serviceFacts,
  workDone: maybeText,
  costMinor: maybeNumber,
  currency: maybeText,
  notes: maybeText,
  serviceTypeId: v.nullable(id),
});
export type LogbookLine = v.InferOutput<typeof logbookLineSchema>;

export const dueSchema = v.object({
  serviceTypeId: id,
  serviceName: v.string(),
  /** Where to book it, when one unit suggests itself. */
  unitId: v.nullable(id),
  state: v.picklist(DUE_STATES),
  setBy: v.picklist(['workshop', 'interval']),
  dueDate: maybeText,
  dueKm: maybeNumber,
  remainingKm: maybeNumber,
  expectedDate: maybeText,
});
export type DueService = v.InferOutput<typeof dueSchema>;

const servicePlanSchema = v.object({
  serviceTypeId: id,
  serviceName: v.string(),
  intervalKm: maybeNumber,
  intervalMonths: maybeNumber,
  /** True when the rider has replaced the chain's interval for this motorcycle. */
  overridden: v.boolean(),
  last: v.nullable(v.object({ date: v.string(), mileageKm: maybeNumber })),
  due: v.nullable(dueSchema),
});
export type ServicePlan = v.InferOutput<typeof servicePlanSchema>;

const motorcycleFacts = v.object({
  model: v.string(),
  plate: v.string(),
  colour: maybeText,
  year: maybeNumber,
  mileageKm: v.number(),
  distanceUnit: v.picklist(DISTANCE_UNITS),
});

export const logbookSummarySchema = v.object({
  motorcycle: motorcycleFacts,
  /** The currency to offer for a new cost, if anything suggests one. */
  currency: maybeText,
  /** Oldest first: each month's first reading, then the current one. */
  readings: v.array(v.object({ date: v.string(), mileageKm: v.number() })),
  costs: v.array(v.object({ year: v.number(), currency: v.string(), totalMinor: v.number() })),
  /** Every active service type, the nearest due first. */
  services: v.array(servicePlanSchema),
});
export type LogbookSummary = v.InferOutput<typeof logbookSummarySchema>;

export const serviceRecordSchema = v.object({
  motorcycle: motorcycleFacts,
  items: v.array(v.object(serviceFacts)),
});
export type ServiceRecord = v.InferOutput<typeof serviceRecordSchema>;

export const recordLinkSchema = v.object({ token: v.string(), url: maybeText });

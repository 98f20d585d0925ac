import { ROLES, WEEKDAYS } from '@kickstand/domain';
import { unitFields } from '@kickstand/domain/unit';
import * as v from 'valibot';
import { optionalPaging } from '../catalogue';
import { misfitsSchema } from '../misfits';
import { defineRoutes } from '../route';
import { id, page } from '../shapes';

const timeRange = v.tuple([v.string(), v.string()]);

export const unitSchema = v.object({
  id,
  name: v.string(),
  addressText: v.string(),
  city: v.string(),
  phone: v.nullable(v.string()),
  hours: v.object(v.entriesFromList(WEEKDAYS, v.nullable(timeRange))),
  breaks: v.object(v.entriesFromList(WEEKDAYS, v.optional(v.array(timeRange)))),
  slotMinutes: v.number(),
  capacityPerSlot: v.number(),
  lifts: v.nullable(v.number()),
  timezone: v.string(),
  currency: v.nullable(v.string()),
  /** Null offers every service type. */
  serviceTypeIds: v.nullable(v.array(id)),
  active: v.boolean(),
  /** The date at the unit when the reply was made. */
  today: v.string(),
});
export type Unit = v.InferOutput<typeof unitSchema>;

export const newUnitSchema = v.object(unitFields);
const unitChangeSchema = v.partial(newUnitSchema);

export const unitRoutes = defineRoutes({
  listUnits: {
    method: 'GET',
    path: '/units',
    summary: 'The units by name. Inactive ones are for administrators and their own staff',
    access: ROLES,
    query: optionalPaging,
    reply: page(unitSchema),
  },
  getUnit: {
    method: 'GET',
    path: '/units/:id',
    summary: 'A unit',
    access: ROLES,
    reply: unitSchema,
  },
  createUnit: {
    method: 'POST',
    path: '/units',
    summary: 'Add a unit',
    access: ['admin'],
    body: newUnitSchema,
    status: 201,
    reply: unitSchema,
  },
  updateUnit: {
    method: 'PATCH',
    path: '/units/:id',
    summary: 'Change a unit. No booking is moved or cancelled',
    access: ['admin'],
    body: unitChangeSchema,
    reply: unitSchema,
  },
  previewUnitChange: {
    method: 'POST',
    path: '/units/:id/preview',
    summary: 'The bookings that would no longer fit after a change. Nothing is saved',
    access: ['admin'],
    body: unitChangeSchema,
    reply: misfitsSchema,
  },
});

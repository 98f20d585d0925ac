import type { WeeklyBreaks, WeeklyHours } from '@kickstand/domain';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, primaryId, within } from './columns';

export const units = pgTable(
  'units',
  {
    id: primaryId(),
    name: text().notNull(),
    addressText: text().notNull(),
    city: text().notNull(),
    phone: text(),
    hours: jsonb().$type<WeeklyHours>().notNull(),
    breaks: jsonb().$type<WeeklyBreaks>().notNull().default({}),
    slotMinutes: integer().notNull(),
    capacityPerSlot: integer().notNull(),
    lifts: integer(),
    timezone: text().notNull(),
    currency: text(),
    /** Null offers every service type. */
    serviceTypeIds: uuid().array(),
    active: boolean().notNull().default(true),
  },
  (unit) => [
    check('units_slot_minutes', within(unit.slotMinutes, 5, 1440)),
    check('units_capacity', sql`${unit.capacityPerSlot} > 0`),
    check('units_lifts', sql`${unit.lifts} > 0`),
  ],
);
export type UnitRow = typeof units.$inferSelect;

/** What decides how many bookings a unit can take on a day. */
export type Capacity = Pick<
  UnitRow,
  'timezone' | 'hours' | 'breaks' | 'slotMinutes' | 'capacityPerSlot' | 'active'
>;

/** Lets a report count the slots that a unit offered then, whatever its hours are now. */
export const pastCapacities = pgTable(
  'past_capacities',
  {
    unitId: uuid()
      .notNull()
      .references(() => units.id),
    /** The first local date on which it no longer held. */
    until: date().notNull(),
    capacity: jsonb().$type<Capacity>().notNull(),
  },
  (past) => [primaryKey({ columns: [past.unitId, past.until] })],
);

export const serviceTypes = pgTable(
  'service_types',
  {
    id: primaryId(),
    name: text().notNull(),
    durationMinutes: integer().notNull(),
    intervalKm: integer(),
    intervalMonths: integer(),
    active: boolean().notNull().default(true),
  },
  (type) => [check('service_types_duration', sql`${type.durationMinutes} > 0`)],
);
export type ServiceTypeRow = typeof serviceTypes.$inferSelect;

export const closures = pgTable(
  'closures',
  {
    id: primaryId(),
    unitId: uuid()
      .notNull()
      .references(() => units.id),
    /** Local `YYYY-MM-DDTHH:MM`: a holiday keeps its dates whatever happens to the unit's zone. */
    from: text('from_local').notNull(),
    to: text('to_local').notNull(),
    reason: text().notNull(),
    createdAt: instant().notNull(),
  },
  (closure) => [
    index('closures_by_unit').on(closure.unitId, closure.to),
    check('closures_order', sql`${closure.from} < ${closure.to}`),
  ],
);
export type ClosureRow = typeof closures.$inferSelect;

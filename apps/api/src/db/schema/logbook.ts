import { MAX_MILEAGE_KM } from '@kickstand/domain';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, minorUnits, primaryId, within } from './columns';
import { motorcycles } from './motorcycles';
import { serviceTypes } from './units';

/** Deleting a motorcycle, or its owner, erases everything here. */
const ofMotorcycle = () =>
  uuid()
    .notNull()
    .references(() => motorcycles.id, { onDelete: 'cascade' });

const ofServiceType = () => uuid().references(() => serviceTypes.id);

/** The rider's own entries. Workshop visits are read from their bookings. */
export const logbookEntries = pgTable(
  'logbook_entries',
  {
    id: primaryId(),
    motorcycleId: ofMotorcycle(),
    date: date().notNull(),
    mileageKm: integer(),
    description: text().notNull(),
    costMinor: minorUnits(),
    currency: text(),
    notes: text(),
    serviceTypeId: ofServiceType(),
    /** The fingerprint of the imported row, so that an edited entry is not imported again. */
    importedAs: text(),
    idempotencyKey: text(),
  },
  (entry) => [
    index('logbook_entries_by_date').on(entry.motorcycleId, entry.date),
    uniqueIndex('logbook_entries_idempotency_key')
      .on(entry.motorcycleId, entry.idempotencyKey)
      .where(sql`${entry.idempotencyKey} is not null`),
    check('logbook_entries_mileage', within(entry.mileageKm, 0, MAX_MILEAGE_KM)),
    check('logbook_entries_cost', sql`${entry.costMinor} >= 0`),
    check(
      'logbook_entries_currency',
      sql`(${entry.costMinor} is null) = (${entry.currency} is null)`,
    ),
  ],
);

/** Mileages that a motorcycle showed before its current one. */
export const odometerReadings = pgTable(
  'odometer_readings',
  {
    motorcycleId: ofMotorcycle(),
    date: date().notNull(),
    mileageKm: integer().notNull(),
  },
  (reading) => [primaryKey({ columns: [reading.motorcycleId, reading.date] })],
);

export const intervalOverrides = pgTable(
  'interval_overrides',
  {
    motorcycleId: ofMotorcycle(),
    serviceTypeId: ofServiceType().notNull(),
    intervalKm: integer(),
    intervalMonths: integer(),
  },
  (override) => [primaryKey({ columns: [override.motorcycleId, override.serviceTypeId] })],
);

/** The rider has been told that the service last done on that day is due again. */
export const dueNotices = pgTable(
  'due_notices',
  {
    motorcycleId: ofMotorcycle(),
    serviceTypeId: ofServiceType().notNull(),
    lastDoneOn: date().notNull(),
  },
  (notice) => [
    primaryKey({
      name: 'due_notices_pk',
      columns: [notice.motorcycleId, notice.serviceTypeId, notice.lastDoneOn],
    }),
  ],
);

/** One row: how far the sweep has come on its round of all motorcycles. */
export const dueSweep = pgTable('due_sweep', {
  id: boolean().primaryKey().default(true),
  afterId: uuid(),
});

/** The token is kept readable so that the rider can copy the link again; it opens only these rows. */
export const recordLinks = pgTable('record_links', {
  motorcycleId: ofMotorcycle().primaryKey(),
  token: text().notNull().unique('record_links_token'),
  createdAt: instant().notNull(),
});

import { BOOKING_SOURCES, BOOKING_STATUSES, MAX_MILEAGE_KM } from '@kickstand/domain';
import { type SQL, sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  type PgColumn,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { instant, minorUnits, primaryId, within } from './columns';
import { guests } from './guests';
import { motorcycles } from './motorcycles';
import { SHORT_PENDING_LIST, searchKey, trigramsOf } from './search';
import { serviceTypes, units } from './units';

export const bookingStatus = pgEnum('booking_status', BOOKING_STATUSES);
export const bookingSource = pgEnum('booking_source', BOOKING_SOURCES);

/** Literal, not bound, so that prepared statements can use the partial indexes below. */
export function isActiveStatus(status: PgColumn): SQL {
  return sql`${status} in ('scheduled', 'in_progress')`;
}

/** What a search finds a booking by, apart from its customer's name. */
export function bookingSearchKey({
  plate,
  protocol,
  contactPhone,
}: Record<'plate' | 'protocol' | 'contactPhone', PgColumn>): SQL {
  return searchKey(
    sql`coalesce(${plate}, '') || '#' || ${protocol} || '#' || coalesce(${contactPhone}, '')`,
  );
}

export const bookings = pgTable(
  'bookings',
  {
    id: primaryId(),
    protocol: text().notNull().unique('bookings_protocol'),
    ownerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    guestId: uuid().references(() => guests.id, { onDelete: 'set null' }),
    motorcycleId: uuid().references(() => motorcycles.id, { onDelete: 'set null' }),
    unitId: uuid()
      .notNull()
      .references(() => units.id),
    serviceTypeId: uuid()
      .notNull()
      .references(() => serviceTypes.id),
    source: bookingSource().notNull(),

    // Copies, so that later edits do not rewrite history.
    plate: text(),
    model: text(),
    serviceName: text().notNull(),
    durationMinutes: integer().notNull(),
    timezone: text().notNull(),

    mileageKm: integer().notNull(),
    startsAt: instant().notNull(),
    localDate: date().notNull(),
    localTime: text().notNull(),
    problem: text(),
    contactPhone: text(),

    status: bookingStatus().notNull().default('scheduled'),
    cancelReason: text(),
    waitingForParts: boolean().notNull().default(false),
    expectedReadyAt: instant(),

    workDone: text(),
    totalMinor: minorUnits(),
    currency: text(),
    nextDueDate: date(),
    nextDueKm: integer(),

    /** A digest of the caller and their key, and one of what they asked for. */
    idempotencyKey: text(),
    requestDigest: text(),
    /** Rises whenever a calendar holding this booking must change. */
    revision: integer().notNull().default(0),

    createdAt: instant().notNull(),
    /** When it was made or last moved. */
    scheduledAt: instant().notNull(),
    remindedAt: instant(),
    startedAt: instant(),
    completedAt: instant(),
    cancelledAt: instant(),
    noShowAt: instant(),
  },
  (booking) => [
    uniqueIndex('bookings_one_active_per_motorcycle')
      .on(booking.motorcycleId)
      .where(isActiveStatus(booking.status)),
    uniqueIndex('bookings_idempotency_key')
      .on(booking.idempotencyKey)
      .where(sql`${booking.idempotencyKey} is not null`),
    index('bookings_active_by_day')
      .on(booking.unitId, booking.localDate)
      .where(isActiveStatus(booking.status)),
    // The later columns of these three let reports and searches answer without reading the table.
    index('bookings_by_day').on(
      booking.unitId,
      booking.localDate,
      booking.status,
      booking.source,
      booking.startedAt,
      booking.completedAt,
    ),
    index('bookings_by_owner').on(booking.ownerId, booking.startsAt, booking.id, booking.unitId),
    index('bookings_by_motorcycle').on(booking.motorcycleId, booking.startsAt, booking.id),
    index('bookings_by_guest')
      .on(booking.guestId, booking.startsAt, booking.id, booking.unitId)
      .where(sql`${booking.guestId} is not null`),
    index('bookings_by_completion')
      .on(booking.unitId, booking.completedAt)
      .where(sql`${booking.completedAt} is not null`),
    index('bookings_search')
      .using('gin', trigramsOf(bookingSearchKey(booking)))
      .with(SHORT_PENDING_LIST),
    check('bookings_mileage', within(booking.mileageKm, 0, MAX_MILEAGE_KM)),
    check('bookings_total', sql`${booking.totalMinor} >= 0`),
  ],
);
export type BookingRow = typeof bookings.$inferSelect;

/** Exists only to be locked: whoever holds a day's row may count and fill that day's slots. */
export const unitDays = pgTable(
  'unit_days',
  {
    unitId: uuid()
      .notNull()
      .references(() => units.id),
    date: date().notNull(),
  },
  (day) => [primaryKey({ columns: [day.unitId, day.date] })],
);

export const protocolCounters = pgTable('protocol_counters', {
  date: date().primaryKey(),
  last: integer().notNull(),
});

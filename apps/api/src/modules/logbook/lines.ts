import { eq, type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/pg-core';
import { unplanned } from '../../db/prepared';
import { bookings } from '../../db/schema/bookings';
import { logbookEntries as entries } from '../../db/schema/logbook';

const builder = new QueryBuilder({ casing: 'snake_case' });

const none = <Value>(type: string, name: string): SQL.Aliased<Value | null> =>
  sql<Value | null>`null::${sql.raw(type)}`.as(name);

/** The day of completion on the unit's wall clock, without asking the database to know its zone. */
const completedOn = sql<string>`(${bookings.localDate} + ${bookings.localTime}::time
  + (${bookings.completedAt} - ${bookings.startsAt}))::date`;

const ownEntries = builder
  .select({
    id: entries.id,
    motorcycleId: sql<string>`${entries.motorcycleId}`.as('of_motorcycle'),
    source: sql<'workshop' | 'rider'>`'rider'`.as('source'),
    date: sql<string>`${entries.date}`.as('date'),
    mileageKm: entries.mileageKm,
    description: entries.description,
    costMinor: entries.costMinor,
    currency: entries.currency,
    notes: entries.notes,
    serviceTypeId: entries.serviceTypeId,
    importedAs: entries.importedAs,
    unitId: none<string>('uuid', 'visit_unit'),
    bookedOn: none<string>('date', 'booked_on'),
    workDone: none<string>('text', 'work_done'),
    plate: none<string>('text', 'visit_plate'),
    model: none<string>('text', 'visit_model'),
    nextDueDate: none<string>('date', 'next_due_date'),
    nextDueKm: none<number>('integer', 'next_due_km'),
  })
  .from(entries);

const visits = builder
  .select({
    id: bookings.id,
    motorcycleId: sql<string>`${bookings.motorcycleId}`,
    source: sql<'workshop' | 'rider'>`'workshop'`,
    date: completedOn,
    mileageKm: bookings.mileageKm,
    description: bookings.serviceName,
    costMinor: bookings.totalMinor,
    currency: bookings.currency,
    notes: none<string>('text', 'notes'),
    serviceTypeId: bookings.serviceTypeId,
    importedAs: none<string>('text', 'imported_as'),
    unitId: bookings.unitId,
    bookedOn: bookings.localDate,
    workDone: bookings.workDone,
    plate: bookings.plate,
    model: bookings.model,
    nextDueDate: bookings.nextDueDate,
    nextDueKm: bookings.nextDueKm,
  })
  .from(bookings)
  .where(eq(bookings.status, 'completed'));

/** Every logbook as one table to select from: riders' entries and completed workshop visits. */
export const lines = ownEntries.unionAll(visits).as('lines');

/** For a prepared query that takes `ids`. */
export function anyOfIds(column: SQLWrapper): SQL {
  return sql`${column} = any(${unplanned('ids', 'uuid[]')})`;
}

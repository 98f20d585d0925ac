import { bookingDetailSchema, ratingSchema, sessionSchema, userSchema } from '@kickstand/contract';
import { eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import * as v from 'valibot';
import type { Db } from '../../db/database';
import { jsonRows } from '../../db/json-rows';
import { auditEntries } from '../../db/schema/audit';
import { bookings } from '../../db/schema/bookings';
import { motorcycles } from '../../db/schema/motorcycles';
import { devices, notices } from '../../db/schema/notices';
import { ratings } from '../../db/schema/ratings';
import { bookingUpdates, extraWork, statusEvents } from '../../db/schema/timeline';
import { units } from '../../db/schema/units';
import type { Handler } from '../../http/context';
import { signedInUser } from '../auth/lookup';
import { exportLogbooks } from '../logbook/export';
import { listSessions } from './sign-ins';

// Fields are named one by one, or taken from what the rider's own routes return, so that nothing
// added to a table later, such as a secret or a note for staff, can slip into the file.

type Columns = Record<string, PgColumn>;

function columnsOf<Table, Name extends keyof Table & string>(
  table: Table,
  ...names: Name[]
): Columns {
  return Object.fromEntries(names.map((name) => [name, table[name] as PgColumn]));
}

/** The columns of a table that a reply's schema also has. */
function columnsIn(schema: { entries: object }, columns: Columns): Columns {
  return Object.fromEntries(Object.entries(columns).filter(([name]) => name in schema.entries));
}

function timeline<Table extends typeof statusEvents | typeof bookingUpdates | typeof extraWork>(
  table: Table,
  ...names: (keyof Table & string)[]
): SQL {
  const source = sql`${table} where ${table.bookingId} = ${bookings.id} order by ${table.position}`;
  return jsonRows(columnsOf(table, ...names), source);
}

function bookingsOf(db: Db, ownerId: string): Promise<object[]> {
  return db
    .select({
      ...columnsIn(bookingDetailSchema, getTableColumns(bookings)),
      unitName: units.name,
      events: timeline(statusEvents, 'fromStatus', 'toStatus', 'at'),
      updates: timeline(bookingUpdates, 'kind', 'text', 'announcedAt', 'at'),
      extraWork: timeline(
        extraWork,
        'description',
        'priceMinor',
        'currency',
        'proposedAt',
        'approved',
        'answeredVia',
        'answeredAt',
      ),
    })
    .from(bookings)
    .innerJoin(units, eq(units.id, bookings.unitId))
    .where(eq(bookings.ownerId, ownerId))
    .orderBy(bookings.startsAt, bookings.id);
}

/** What the person did, and when. For staff it leaves out the text, which is about customers. */
async function activityOf(db: Db, userId: string): Promise<object> {
  const [statusChanges, updates, extraWorkAnswers] = await Promise.all([
    db
      .select(columnsOf(statusEvents, 'bookingId', 'toStatus', 'at'))
      .from(statusEvents)
      .where(eq(statusEvents.byUserId, userId)),
    db
      .select(columnsOf(bookingUpdates, 'bookingId', 'kind', 'at'))
      .from(bookingUpdates)
      .where(eq(bookingUpdates.byUserId, userId)),
    db
      .select(columnsOf(extraWork, 'bookingId', 'approved', 'answeredAt'))
      .from(extraWork)
      .where(eq(extraWork.answeredByUserId, userId)),
  ]);
  return { statusChanges, updates, extraWorkAnswers };
}

/** An administrator's changes to the person's role, and the changes that the person made as one. */
async function auditOf(db: Db, userId: string): Promise<object> {
  const entries = (person: PgColumn, fields: Columns): Promise<object[]> =>
    db.select(fields).from(auditEntries).where(eq(person, userId)).orderBy(auditEntries.id);
  return {
    aboutMe: await entries(auditEntries.userId, columnsOf(auditEntries, 'at', 'action', 'changes')),
    byMe: await entries(auditEntries.byUserId, columnsOf(auditEntries, 'at', 'action')),
  };
}

export const exportMyData: Handler<'exportMyData'> = async (ctx) => {
  const { db, now } = ctx;
  const { id } = ctx.actor;
  const data = {
    exportedAt: now,
    profile: v.parse(userSchema, await signedInUser(ctx)),
    signIns: v.parse(v.array(sessionSchema), (await listSessions(ctx)).items),
    devices: await db
      .select(columnsOf(devices, 'platform', 'pushToken', 'updatedAt'))
      .from(devices)
      .where(eq(devices.userId, id)),
    motorcycles: await db
      .select(
        columnsOf(
          motorcycles,
          'id',
          'model',
          'plate',
          'colour',
          'year',
          'mileageKm',
          'mileageAt',
          'distanceUnit',
          'createdAt',
          'updatedAt',
        ),
      )
      .from(motorcycles)
      .where(eq(motorcycles.ownerId, id)),
    logbooks: await exportLogbooks(db, id),
    bookings: await bookingsOf(db, id),
    ratings: await db
      .select(columnsIn(ratingSchema, getTableColumns(ratings)))
      .from(ratings)
      .where(eq(ratings.ownerId, id)),
    notices: await db
      .select(columnsOf(notices, 'kind', 'bookingId', 'facts', 'createdAt', 'readAt'))
      .from(notices)
      .where(eq(notices.userId, id))
      .orderBy(notices.position),
    activity: await activityOf(db, id),
    auditLog: await auditOf(db, id),
  };
  const filename = `kickstand-data-${now.toISOString().slice(0, 10)}.json`;
  return { content: JSON.stringify(data, null, 2), filename };
};

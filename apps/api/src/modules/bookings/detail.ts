import { type WallClock, wallClock } from '@kickstand/domain/scheduling/zone';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { alias, type PgColumn } from 'drizzle-orm/pg-core';
import type { Db } from '../../db/database';
import { jsonRows } from '../../db/json-rows';
import { prepared } from '../../db/prepared';
import { users } from '../../db/schema/accounts';
import { bookings } from '../../db/schema/bookings';
import { guests } from '../../db/schema/guests';
import { motorcycles } from '../../db/schema/motorcycles';
import { ratings } from '../../db/schema/ratings';
import { bookingUpdates, extraWork, statusEvents } from '../../db/schema/timeline';
import { units } from '../../db/schema/units';
import type { Actor, Reply } from '../../http/context';
import { visibleTo } from './access';

const answerers = alias(users, 'answerers');

const inOrder = (entry: { bookingId: PgColumn; position: PgColumn }) =>
  sql`where ${entry.bookingId} = ${bookings.id} order by ${entry.position}`;

const bookingDetail = prepared((db) =>
  db
    .select({
      ...getTableColumns(bookings),
      unit: {
        name: units.name,
        addressText: units.addressText,
        city: units.city,
        phone: units.phone,
        currency: units.currency,
      },
      ownerName: users.name,
      guest: { name: guests.name, phone: guests.phone },
      distanceUnit: motorcycles.distanceUnit,
      rating: ratings,
      events: jsonRows(
        getTableColumns(statusEvents),
        sql`${statusEvents} ${inOrder(statusEvents)}`,
      ),
      updates: jsonRows(
        getTableColumns(bookingUpdates),
        sql`${bookingUpdates} ${inOrder(bookingUpdates)}`,
      ),
      extraWork: jsonRows(
        { ...getTableColumns(extraWork), answeredByName: answerers.name },
        sql`${extraWork} left join ${users} ${answerers}
          on ${answerers.id} = ${extraWork.answeredByUserId} ${inOrder(extraWork)}`,
      ),
    })
    .from(bookings)
    .innerJoin(units, eq(units.id, bookings.unitId))
    .leftJoin(users, eq(users.id, bookings.ownerId))
    .leftJoin(guests, eq(guests.id, bookings.guestId))
    .leftJoin(motorcycles, eq(motorcycles.id, bookings.motorcycleId))
    .leftJoin(ratings, eq(ratings.bookingId, bookings.id))
    .where(eq(bookings.id, sql.placeholder('id')))
    .prepare('booking_detail'),
);

export async function readBookingDetail(
  db: Db,
  actor: Actor,
  id: string,
): Promise<Reply<'getBooking'>> {
  const row = visibleTo(actor, (await bookingDetail(db).execute({ id }))[0]);
  const moment = (at: Date): WallClock & { at: Date } => ({ at, ...wallClock(at, row.timezone) });
  return {
    ...row,
    customerName: row.ownerName ?? row.guest?.name ?? null,
    contactPhone: row.contactPhone ?? row.guest?.phone ?? null,
    distanceUnit: row.distanceUnit ?? 'km',
    expectedReady: row.expectedReadyAt && moment(row.expectedReadyAt),
    events: row.events.map((event) => ({ ...event, ...moment(event.at) })),
    updates: row.updates.map((update) => ({
      ...update,
      ...moment(update.at),
      announced: update.announcedAt && moment(update.announcedAt),
    })),
    extraWork: row.extraWork.map(({ approved, answeredVia: via, answeredAt, ...work }) => ({
      ...work,
      proposed: moment(work.proposedAt),
      answer:
        approved !== null && via && answeredAt
          ? { approved, via, byName: work.answeredByName, ...moment(answeredAt) }
          : null,
    })),
  };
}

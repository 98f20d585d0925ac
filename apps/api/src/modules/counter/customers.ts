import type { Customer } from '@kickstand/contract';
import { and, desc, eq, getTableColumns, inArray, isNotNull, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Db } from '../../db/database';
import { users } from '../../db/schema/accounts';
import { bookings, isActiveStatus } from '../../db/schema/bookings';
import { guests } from '../../db/schema/guests';
import { motorcycles } from '../../db/schema/motorcycles';
import type { Handler } from '../../http/context';
import { ownUnitId } from '../units/read';
import { matchingBookings } from '../workshop/matching';

const visits = alias(bookings, 'visits');

const MAX_CUSTOMERS = 8;
/** A regular has many bookings, so more of those are read than customers are shown. */
const BOOKINGS_TO_READ = 60;

type Found = Omit<Customer, 'motorcycles'>;

async function riderWithEmail(db: Db, unitId: string, email: string): Promise<Found[]> {
  const lastPhone = db
    .select({ phone: bookings.contactPhone })
    .from(bookings)
    .where(
      and(
        eq(bookings.ownerId, users.id),
        eq(bookings.unitId, unitId),
        isNotNull(bookings.contactPhone),
      ),
    )
    .orderBy(desc(bookings.startsAt))
    .limit(1);
  return db
    .select({
      id: users.id,
      name: users.name,
      isGuest: sql<boolean>`false`,
      phone: sql<string | null>`${lastPhone}`,
    })
    .from(users)
    .where(and(eq(users.email, email), eq(users.role, 'owner')));
}

/** The one who came last comes first. */
async function pastCustomers(db: Db, unitId: string, typed: string): Promise<Found[]> {
  const rows = await db
    .select({
      rider: { id: users.id, name: users.name },
      guest: { id: guests.id, name: guests.name },
      phone: bookings.contactPhone,
    })
    .from(bookings)
    .leftJoin(users, and(eq(users.id, bookings.ownerId), eq(users.role, 'owner')))
    .leftJoin(guests, eq(guests.id, bookings.guestId))
    .where(await matchingBookings(db, { unitId, typed, limit: BOOKINGS_TO_READ }))
    .orderBy(desc(bookings.startsAt));
  const customers = new Map<string, Found>();
  for (const { rider, guest, phone } of rows) {
    const person = rider ?? guest;
    if (!person) continue;
    customers.set(person.id, {
      ...person,
      isGuest: !rider,
      phone: customers.get(person.id)?.phone ?? phone,
    });
  }
  return [...customers.values()].slice(0, MAX_CUSTOMERS);
}

export const findCustomers: Handler<'findCustomers'> = async ({ db, actor }, { params, query }) => {
  const unitId = ownUnitId(actor, params.id);
  const byEmail = query.q.includes('@');
  const people = byEmail
    ? await riderWithEmail(db, unitId, query.q.toLowerCase())
    : await pastCustomers(db, unitId, query.q);
  const ids = people.map((person) => person.id);
  // Only the rider's own address opens their whole garage; a name finds what has been here.
  const hasBeenHere = sql`exists (select from ${bookings} ${visits}
    where ${visits.motorcycleId} = ${motorcycles.id} and ${visits.unitId} = ${unitId} offset 0)`;
  const bikes = await db
    .select({ ...getTableColumns(motorcycles), booked: sql<boolean>`${bookings.id} is not null` })
    .from(motorcycles)
    .leftJoin(
      bookings,
      and(eq(bookings.motorcycleId, motorcycles.id), isActiveStatus(bookings.status)),
    )
    .where(
      and(
        or(inArray(motorcycles.ownerId, ids), inArray(motorcycles.guestId, ids)),
        byEmail ? undefined : hasBeenHere,
      ),
    )
    .orderBy(motorcycles.createdAt, motorcycles.id);
  return {
    items: people.map((person) => ({
      ...person,
      motorcycles: bikes.filter((bike) => (bike.ownerId ?? bike.guestId) === person.id),
    })),
  };
};

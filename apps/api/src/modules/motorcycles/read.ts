import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { prepared } from '../../db/prepared';
import { bookings, isActiveStatus } from '../../db/schema/bookings';
import { motorcycles } from '../../db/schema/motorcycles';
import type { Reply } from '../../http/context';
import { found } from '../../http/problem';
import { nearestDue } from '../logbook/due';

type Motorcycle = Reply<'getMotorcycle'>;

const isAskedFor = sql`${motorcycles.id} = coalesce(${sql.placeholder('onlyId')}::uuid, ${motorcycles.id})`;

const garage = prepared((db) =>
  db
    .select({ ...getTableColumns(motorcycles), activeBooking: bookings })
    .from(motorcycles)
    .leftJoin(
      bookings,
      and(eq(bookings.motorcycleId, motorcycles.id), isActiveStatus(bookings.status)),
    )
    .where(and(eq(motorcycles.ownerId, sql.placeholder('ownerId')), isAskedFor))
    .orderBy(motorcycles.createdAt, motorcycles.id)
    .prepare('garage'),
);

export async function readGarage(
  db: Db,
  ownerId: string,
  now: Date,
  onlyId: string | null = null,
): Promise<Motorcycle[]> {
  const bikes = await garage(db).execute({ ownerId, onlyId });
  const due = await nearestDue(db, bikes, now);
  return bikes.map((bike) => ({ ...bike, nearestDue: due.get(bike.id) ?? null }));
}

export async function readMotorcycle(
  db: Db,
  ownerId: string,
  id: string,
  now: Date,
): Promise<Motorcycle> {
  return found((await readGarage(db, ownerId, now, id))[0]);
}

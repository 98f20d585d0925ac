import { and, eq, getTableColumns } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { bookings, isActiveStatus } from '../../db/schema/bookings';
import { motorcycles } from '../../db/schema/motorcycles';
import type { Reply } from '../../http/context';
import { found } from '../../http/problem';

type Motorcycle = Reply<'getMotorcycle'>;

export function readGarage(db: Db, ownerId: string, onlyId?: string): Promise<Motorcycle[]> {
  return db
    .select({ ...getTableColumns(motorcycles), activeBooking: bookings })
    .from(motorcycles)
    .leftJoin(
      bookings,
      and(eq(bookings.motorcycleId, motorcycles.id), isActiveStatus(bookings.status)),
    )
    .where(and(eq(motorcycles.ownerId, ownerId), onlyId ? eq(motorcycles.id, onlyId) : undefined))
    .orderBy(motorcycles.createdAt, motorcycles.id);
}

export async function readMotorcycle(db: Db, ownerId: string, id: string): Promise<Motorcycle> {
  return found((await readGarage(db, ownerId, id))[0]);
}

import { and, eq, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { prepared } from '../../db/prepared';
import { type MotorcycleRow, motorcycles } from '../../db/schema/motorcycles';
import { found } from '../../http/problem';

const owned = prepared((db) =>
  db
    .select()
    .from(motorcycles)
    .where(
      and(
        eq(motorcycles.id, sql.placeholder('id')),
        eq(motorcycles.ownerId, sql.placeholder('ownerId')),
      ),
    )
    .prepare('logbook_motorcycle'),
);

export async function ownMotorcycle(db: Db, ownerId: string, id: string): Promise<MotorcycleRow> {
  return found((await owned(db).execute({ id, ownerId }))[0]);
}

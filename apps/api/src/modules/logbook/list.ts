import type { LogbookLine } from '@kickstand/contract';
import { dateField, idField, MAX_MILEAGE_KM, wholeNumber } from '@kickstand/domain';
import { and, desc, eq, type SQL, sql } from 'drizzle-orm';
import * as v from 'valibot';
import type { Db } from '../../db/database';
import { prepared } from '../../db/prepared';
import { units } from '../../db/schema/units';
import type { Handler } from '../../http/context';
import { readCursor, toPage } from '../../http/paging';
import { lines } from './lines';
import { ownMotorcycle } from './own-motorcycle';

const NO_MILEAGE = -1;
const mileage = sql`coalesce(${lines.mileageKm}, ${sql.raw(String(NO_MILEAGE))})`;
const position = v.strictTuple([dateField, wholeNumber(NO_MILEAGE, MAX_MILEAGE_KM), idField]);
const BEFORE_FIRST = ['infinity', 0, '00000000-0000-0000-0000-000000000000'] as const;

const afterPosition: SQL = sql`(${lines.date}, ${mileage}, ${lines.id})
  < (${sql.placeholder('date')}::date, ${sql.placeholder('km')}::integer, ${sql.placeholder('lineId')}::uuid)`;

const newestFirst = prepared((db) =>
  db
    .select({
      id: lines.id,
      source: lines.source,
      date: lines.date,
      mileageKm: lines.mileageKm,
      description: lines.description,
      workDone: lines.workDone,
      unitName: sql<string | null>`(select name from ${units} where id = ${lines.unitId})`,
      plate: lines.plate,
      model: lines.model,
      costMinor: lines.costMinor,
      currency: lines.currency,
      notes: lines.notes,
      serviceTypeId: lines.serviceTypeId,
    })
    .from(lines)
    .where(and(eq(lines.motorcycleId, sql.placeholder('id')), afterPosition))
    .orderBy(desc(lines.date), desc(mileage), desc(lines.id))
    .limit(sql.placeholder('limit'))
    .prepare('logbook_lines'),
);

/** A logbook, newest first: all of it, or so many lines after a cursor. */
export function readLines(
  db: Db,
  id: string,
  limit: number | null = null,
  cursor?: string,
): Promise<LogbookLine[]> {
  const [date, km, lineId] = cursor === undefined ? BEFORE_FIRST : readCursor(cursor, position);
  return newestFirst(db).execute({ id, date, km, lineId, limit });
}

export const listLogbook: Handler<'listLogbook'> = async ({ db, actor }, { params, query }) => {
  const bike = await ownMotorcycle(db, actor.id, params.id);
  const rows = await readLines(db, bike.id, query.limit + 1, query.cursor);
  return toPage(rows, query.limit, (row) => [row.date, row.mileageKm ?? NO_MILEAGE, row.id]);
};

import { idField } from '@kickstand/domain';
import { and, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import * as v from 'valibot';
import { isOnTeam, sortName, users } from '../../db/schema/accounts';
import { units } from '../../db/schema/units';
import type { Handler } from '../../http/context';
import { readCursor, toPage } from '../../http/paging';

const nameAndId = v.strictTuple([v.pipe(v.string(), v.regex(/^[^\0\p{Cs}]*$/u)), idField]);

function after(cursor: string | undefined): SQL | undefined {
  if (cursor === undefined) return undefined;
  const [name, id] = readCursor(cursor, nameAndId);
  return sql`(${sortName(users.name)}, ${users.id}) > (${name}, ${id})`;
}

/** Riders are found only by their whole address: nobody can browse them. */
export const listUsers: Handler<'listUsers'> = async ({ db }, { query }) => {
  const { email, unitId, cursor, limit } = query;
  const rows = await db
    .select({ ...getTableColumns(users), unitName: units.name, sortName: sortName(users.name) })
    .from(users)
    .leftJoin(units, eq(units.id, users.unitId))
    .where(
      and(
        email === undefined ? isOnTeam(users.role) : eq(users.email, email),
        unitId === undefined ? undefined : eq(users.unitId, unitId),
        after(cursor),
      ),
    )
    .orderBy(sortName(users.name), users.id)
    .limit(limit + 1);
  return toPage(rows, limit, (row) => [row.sortName, row.id]);
};

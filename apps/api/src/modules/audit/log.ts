import { desc, eq, lt } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import * as v from 'valibot';
import { users } from '../../db/schema/accounts';
import { auditEntries as entries } from '../../db/schema/audit';
import { serviceTypes, units } from '../../db/schema/units';
import type { Handler } from '../../http/context';
import { readCursor, toPage } from '../../http/paging';

const authors = alias(users, 'authors');
const cursorKey = v.strictTuple([v.pipe(v.number(), v.safeInteger())]);

export const listAuditEntries: Handler<'listAuditEntries'> = async ({ db }, { query }) => {
  const [lastId] = query.cursor === undefined ? [] : readCursor(query.cursor, cursorKey);
  const rows = await db
    .select({
      entry: entries,
      by: { id: authors.id, name: authors.name },
      unit: { id: units.id, name: units.name },
      serviceType: { id: serviceTypes.id, name: serviceTypes.name },
      user: { id: users.id, name: users.name },
    })
    .from(entries)
    .leftJoin(authors, eq(authors.id, entries.byUserId))
    .leftJoin(units, eq(units.id, entries.unitId))
    .leftJoin(serviceTypes, eq(serviceTypes.id, entries.serviceTypeId))
    .leftJoin(users, eq(users.id, entries.userId))
    .where(lastId === undefined ? undefined : lt(entries.id, lastId))
    .orderBy(desc(entries.id))
    .limit(query.limit + 1);
  const items = rows.map(({ entry, by, unit, serviceType, user }) => ({
    ...entry,
    by,
    subject: unit ?? serviceType ?? user,
  }));
  return toPage(items, query.limit, ({ id }) => [id]);
};

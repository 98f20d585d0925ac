import { NO_CURRENCY } from '@kickstand/domain/logbook';
import { and, desc, eq, isNotNull, ne, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { prepared } from '../../db/prepared';
import { units } from '../../db/schema/units';
import type { Handler } from '../../http/context';
import { servicePlans } from './intervals';
import { lines } from './lines';
import { ownMotorcycle } from './own-motorcycle';
import { allReadings } from './readings';

const year = sql<number>`extract(year from ${lines.date})::integer`;
const hasCost = and(eq(lines.motorcycleId, sql.placeholder('id')), isNotNull(lines.costMinor));

const costsPerYear = prepared((db) =>
  db
    .select({
      year,
      currency: sql<string>`${lines.currency}`,
      totalMinor: sql`sum(${lines.costMinor})`.mapWith(Number),
    })
    .from(lines)
    .where(hasCost)
    .groupBy(year, lines.currency)
    .orderBy(desc(year), lines.currency)
    .prepare('logbook_costs'),
);

const lastCurrency = prepared((db) =>
  db
    .select({ currency: lines.currency })
    .from(lines)
    .where(and(hasCost, ne(lines.currency, NO_CURRENCY)))
    .orderBy(desc(lines.date))
    .limit(1)
    .prepare('logbook_last_currency'),
);

/** The currency of the motorcycle's latest cost, or else the chain's if it has just one. */
export async function usualCurrency(db: Db, id: string): Promise<string | null> {
  const [last] = await lastCurrency(db).execute({ id });
  if (last) return last.currency;
  const [only, other] = await db
    .selectDistinct({ currency: units.currency })
    .from(units)
    .where(isNotNull(units.currency))
    .limit(2);
  return only && !other ? only.currency : null;
}

export const getLogbookSummary: Handler<'getLogbookSummary'> = async (
  { db, actor, now },
  { params },
) => {
  const motorcycle = await ownMotorcycle(db, actor.id, params.id);
  const [currency, readings, costs, services] = await Promise.all([
    usualCurrency(db, motorcycle.id),
    allReadings(db, motorcycle),
    costsPerYear(db).execute({ id: motorcycle.id }),
    servicePlans(db, motorcycle, now),
  ]);
  return { motorcycle, currency, readings, costs, services };
};

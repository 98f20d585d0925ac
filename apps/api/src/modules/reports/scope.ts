import { daysBetween } from '@kickstand/domain';
import { MAX_REPORT_DAYS, type Period, splitPeriod } from '@kickstand/domain/report';
import { type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Db } from '../../db/database';
import { type UnitRow, units } from '../../db/schema/units';
import type { Input } from '../../http/context';
import { fieldProblem } from '../../http/problem';
import { byName } from '../units/by-name';
import { readUnit } from '../units/read';

/** What a report covers. */
export interface Scope extends Period {
  readonly units: readonly UnitRow[];
  /** Their ids, as an array in SQL. */
  readonly unitIds: SQL;
  readonly periods: readonly Period[];
  /** Names the units even for the whole chain, since every index that helps begins with the unit. */
  covers(unitId: PgColumn): SQL;
}

export async function readScope(db: Db, query: Input<'getReport'>['query']): Promise<Scope> {
  const { from, to, unitId } = query;
  if (to < from) throw fieldProblem('to', { code: 'period_reversed' });
  if (daysBetween(from, to) >= MAX_REPORT_DAYS) {
    throw fieldProblem('to', { code: 'period_too_long', values: { max: MAX_REPORT_DAYS } });
  }
  const covered = unitId ? [await readUnit(db, unitId)] : await db.select().from(units);
  const unitIds = sql`${sql.param(covered.map(({ id }) => id))}::uuid[]`;
  return {
    from,
    to,
    units: covered.sort(byName),
    unitIds,
    periods: splitPeriod(query),
    covers: (column) => sql`${column} = any(${unitIds})`,
  };
}

import { daysBetween } from '@kickstand/domain';
import { MAX_REPORT_DAYS, type Period, splitPeriod } from '@kickstand/domain/report';
import { eq, type SQL } from 'drizzle-orm';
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
  readonly periods: readonly Period[];
  /** Keeps to the chosen unit, if one was chosen. */
  covers(unitId: PgColumn): SQL | undefined;
}

export async function readScope(db: Db, query: Input<'getReport'>['query']): Promise<Scope> {
  const { from, to, unitId } = query;
  if (to < from) throw fieldProblem('to', { code: 'period_reversed' });
  if (daysBetween(from, to) >= MAX_REPORT_DAYS) {
    throw fieldProblem('to', { code: 'period_too_long', values: { max: MAX_REPORT_DAYS } });
  }
  return {
    from,
    to,
    units: unitId ? [await readUnit(db, unitId)] : (await db.select().from(units)).sort(byName),
    periods: splitPeriod(query),
    covers: (column) => (unitId ? eq(column, unitId) : undefined),
  };
}

import type { Report } from '@kickstand/contract';
import { stepOf } from '@kickstand/domain/report';
import type { Db } from '../../db/database';
import type { Handler } from '../../http/context';
import { countBookings, readTurnaround } from './bookings';
import { countRatings, readComments } from './ratings';
import { readScope, type Scope } from './scope';
import { countSlots } from './slots';
import { addTo, emptyTally, figuresOf } from './tally';

const LATEST_COMMENTS = 10;

export type Tables = Pick<Report, 'total' | 'periods' | 'units'>;

/** All three tables add up the same cells, so they always agree with each other. */
export async function readTables(db: Db, scope: Scope): Promise<Tables> {
  const counts = [countBookings, countRatings, countSlots];
  const cells = (await Promise.all(counts.map((count) => count(db, scope)))).flat();
  const total = emptyTally();
  const periods = scope.periods.map((period) => ({ ...period, tally: emptyTally() }));
  const units = new Map(scope.units.map(({ id, name }) => [id, { id, name, tally: emptyTally() }]));
  for (const cell of cells) {
    const [period, unit] = [periods[cell.period], units.get(cell.unitId)];
    if (period && unit) addTo([total, period.tally, unit.tally], cell);
  }
  return {
    total: figuresOf(total),
    periods: periods.map(({ tally, ...period }) => ({ ...period, ...figuresOf(tally) })),
    units: [...units.values()].map(({ tally, ...unit }) => ({ ...unit, ...figuresOf(tally) })),
  };
}

export const getReport: Handler<'getReport'> = async ({ db }, { query }) => {
  const scope = await readScope(db, query);
  const [tables, turnaround, latestComments] = await Promise.all([
    readTables(db, scope),
    readTurnaround(db, scope),
    readComments(db, scope, LATEST_COMMENTS),
  ]);
  const { from, to } = scope;
  return { from, to, step: stepOf(scope), ...tables, turnaround, latestComments };
};

import type { Report } from '@kickstand/contract';
import { and, between, count, eq, type SQL, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { bookings } from '../../db/schema/bookings';
import type { Scope } from './scope';
import type { Cell } from './tally';

const TURNAROUND_BANDS = [60, 120, 240, 24 * 60, 72 * 60];

const { unitId, localDate, status, source, startedAt, completedAt } = bookings;

const turnaround = sql<number>`
  greatest(0, floor(date_part('epoch', ${completedAt} - ${startedAt}) / 60))::int`;

function inScope(scope: Scope): SQL | undefined {
  return and(scope.covers(unitId), between(localDate, scope.from, scope.to));
}

function countOf(condition: SQL): SQL<number> {
  return sql`(count(*) filter (where ${condition}))::int`;
}

/** A booking belongs to the date that it is for, which it stores in its unit's zone. */
export async function countBookings(db: Db, scope: Scope): Promise<Cell[]> {
  const firsts = sql.param(scope.periods.map(({ from }) => from));
  const lasts = sql.param(scope.periods.map(({ to }) => to));
  const tookSlot = sql`${source} <> 'walk_in'`;
  const counts = Object.entries({
    scheduled: countOf(sql`${status} = 'scheduled'`),
    in_progress: countOf(sql`${status} = 'in_progress'`),
    completed: countOf(sql`${status} = 'completed'`),
    cancelled: countOf(sql`${status} = 'cancelled'`),
    no_show: countOf(sql`${status} = 'no_show'`),
    online: countOf(sql`${source} = 'online'`),
    phone: countOf(sql`${source} = 'phone'`),
    walk_in: countOf(sql`${source} = 'walk_in'`),
    slotsUsed: countOf(sql`${tookSlot} and ${status} <> 'cancelled'`),
    kept: countOf(sql`${tookSlot} and ${status} in ('in_progress', 'completed')`),
    missed: countOf(sql`${tookSlot} and ${status} = 'no_show'`),
    turnaroundMinutes: sql<number>`sum(${turnaround})::float8`,
  }).map(([name, value]) => sql`${value} as ${sql.identifier(name)}`);
  // Each cell is one stretch of the index, where grouping would sort every booking first.
  const { rows } = await db.execute<Pick<Cell, keyof Cell>>(sql`
    select unit as "unitId", period.number::int - 1 as period, counts.*
    from unnest(${scope.unitIds}) as unit,
      unnest(${firsts}::date[], ${lasts}::date[]) with ordinality as period (first, last, number),
      lateral (select ${sql.join(counts, sql`, `)} from ${bookings}
        where ${unitId} = unit and ${localDate} between period.first and period.last
        having count(*) > 0) as counts`);
  return rows;
}

interface Duration {
  readonly minutes: number;
  readonly jobs: number;
}

function jobsIn(durations: readonly Duration[]): number {
  return durations.reduce((sum, { jobs }) => sum + jobs, 0);
}

function medianOf(durations: readonly Duration[]): number | null {
  const minutesAt = (rank: number): number => {
    let passed = 0;
    const found = durations.find(({ jobs }) => {
      passed += jobs;
      return passed > rank;
    });
    return found?.minutes ?? 0;
  };
  const middle = (jobsIn(durations) - 1) / 2;
  return middle < 0 ? null : (minutesAt(Math.floor(middle)) + minutesAt(Math.ceil(middle))) / 2;
}

/** Counting the jobs of each length gives the median without sorting every job. */
export async function readTurnaround(db: Db, scope: Scope): Promise<Report['turnaround']> {
  const durations = await db
    .select({ minutes: turnaround, jobs: count() })
    .from(bookings)
    .where(and(inScope(scope), eq(status, 'completed')))
    .groupBy(turnaround);
  durations.sort((a, b) => a.minutes - b.minutes);
  const spread = [...TURNAROUND_BANDS, null].map((underMinutes, band) => {
    const [low, high] = [TURNAROUND_BANDS[band - 1] ?? 0, underMinutes ?? Infinity];
    const inBand = durations.filter(({ minutes }) => low <= minutes && minutes < high);
    return { underMinutes, jobs: jobsIn(inBand) };
  });
  return { medianMinutes: medianOf(durations), spread };
}

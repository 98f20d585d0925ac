import type { ReportedRating } from '@kickstand/contract';
import { addDays } from '@kickstand/domain';
import { instantAt, wallClock } from '@kickstand/domain/scheduling/zone';
import { and, desc, eq, gte, isNotNull, lt, or, type SQL, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { bookings } from '../../db/schema/bookings';
import { ratings } from '../../db/schema/ratings';
import { units } from '../../db/schema/units';
import type { Scope } from './scope';
import type { Cell } from './tally';

// A rating belongs to the day on which it was given, in its unit's zone. The days' bounds are
// worked out here, so that the database's own zone rules never matter.

function zonesOf(scope: Scope): string[] {
  return [...new Set(scope.units.map(({ timezone }) => timezone))];
}

function midnight(date: string, zone: string): Date {
  return instantAt(date, '00:00', zone);
}

function inScope(scope: Scope): SQL | undefined {
  const inZone = zonesOf(scope).map((zone) =>
    and(
      eq(units.timezone, zone),
      gte(ratings.createdAt, midnight(scope.from, zone)),
      lt(ratings.createdAt, midnight(addDays(scope.to, 1), zone)),
    ),
  );
  // No zone is more than a day from UTC. The index can use these bounds, and not the exact ones.
  return and(
    scope.covers(ratings.unitId),
    gte(ratings.createdAt, new Date(addDays(scope.from, -1))),
    lt(ratings.createdAt, new Date(addDays(scope.to, 2))),
    or(...inZone),
  );
}

function periodOfRating(scope: Scope): SQL<number> {
  const cases = zonesOf(scope).map((zone) => {
    const starts = sql.param(scope.periods.map(({ from }) => midnight(from, zone).toISOString()));
    return sql`when ${zone} then width_bucket(${ratings.createdAt}, ${starts}::timestamptz[]) - 1`;
  });
  return sql`case ${units.timezone} ${sql.join(cases, sql` `)} end`;
}

export async function countRatings(db: Db, scope: Scope): Promise<Cell[]> {
  if (scope.units.length === 0) return [];
  const giving = (stars: number): SQL<number> =>
    sql`(count(*) filter (where ${ratings.stars} = ${stars}))::int`;
  return db
    .select({
      unitId: ratings.unitId,
      period: periodOfRating(scope).as('period'),
      stars1: giving(1),
      stars2: giving(2),
      stars3: giving(3),
      stars4: giving(4),
      stars5: giving(5),
    })
    .from(ratings)
    .innerJoin(units, eq(units.id, ratings.unitId))
    .where(inScope(scope))
    .groupBy(({ unitId, period }) => [unitId, period]);
}

type DatedRating = ReportedRating & { createdAt: Date };

/** Newest first. Only the page that is wanted is joined to its bookings. */
export async function readRatings(
  db: Db,
  which: SQL | undefined,
  limit: number,
): Promise<DatedRating[]> {
  const latest = db
    .select({
      id: ratings.id,
      bookingId: ratings.bookingId,
      createdAt: ratings.createdAt,
      stars: ratings.stars,
      comment: ratings.comment,
      unitName: units.name,
      timezone: units.timezone,
    })
    .from(ratings)
    .innerJoin(units, eq(units.id, ratings.unitId))
    .where(which)
    .orderBy(desc(ratings.createdAt), desc(ratings.id))
    .limit(limit)
    .as('latest');
  const { id, createdAt, stars, comment, unitName, timezone } = latest;
  const { protocol, serviceName } = bookings;
  const rows = await db
    .select({ id, createdAt, stars, comment, unitName, timezone, protocol, serviceName })
    .from(latest)
    .innerJoin(bookings, eq(bookings.id, latest.bookingId))
    .orderBy(desc(createdAt), desc(id));
  return rows.map((row) => Object.assign(row, wallClock(row.createdAt, row.timezone)));
}

export function readComments(db: Db, scope: Scope, limit: number): Promise<ReportedRating[]> {
  return readRatings(db, and(inScope(scope), isNotNull(ratings.comment)), limit);
}

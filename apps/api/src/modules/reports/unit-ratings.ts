import { and, count, eq, sql } from 'drizzle-orm';
import { ratings } from '../../db/schema/ratings';
import { units } from '../../db/schema/units';
import type { Handler } from '../../http/context';
import { olderThan, toPage } from '../../http/paging';
import { byName } from '../units/by-name';
import { readUnit } from '../units/read';
import { readRatings } from './ratings';

export const listRatingAverages: Handler<'listRatingAverages'> = async ({ db }) => {
  const items = await db
    .select({
      id: units.id,
      name: units.name,
      ratings: count(ratings.stars),
      averageStars: sql<number | null>`avg(${ratings.stars})::float8`,
    })
    .from(units)
    .leftJoin(ratings, eq(ratings.unitId, units.id))
    .groupBy(units.id);
  return { items: items.sort(byName) };
};

export const listUnitRatings: Handler<'listUnitRatings'> = async ({ db }, { params, query }) => {
  const { id } = await readUnit(db, params.id);
  const which = and(eq(ratings.unitId, id), olderThan(query.cursor, ratings.createdAt, ratings.id));
  const rows = await readRatings(db, which, query.limit + 1);
  return toPage(rows, query.limit, (rating) => [rating.createdAt, rating.id]);
};

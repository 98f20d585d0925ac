import { type Placeholder, type SQL, sql } from 'drizzle-orm';
import type { Db } from './database';

/**
 * Builds a query once per connection instead of once per request:
 * `const unitById = prepared((db) => db.select().from(units).where(…).prepare('unit_by_id'))`.
 */
export function prepared<Query>(build: (db: Db) => Query): (db: Db) => Query {
  const built = new WeakMap<Db, Query>();
  return (db) => {
    const known = built.get(db);
    if (known) return known;
    const query = build(db);
    built.set(db, query);
    return query;
  };
}

/**
 * A placeholder whose value the planner is not shown. Postgres plans a prepared query afresh each
 * time for as long as knowing the values promises a cheaper plan, which for a list or an open-ended
 * range is for ever, and planning takes longer than a small query does.
 */
export function unplanned(name: string, type: string): SQL {
  return sql`(select ${sql.placeholder(name)}::${sql.raw(type)})::${sql.raw(type)}`;
}

/** The values of a prepared insert: a placeholder for each column, under its name. */
export function placeholders<Name extends string>(
  names: readonly Name[],
): Record<Name, Placeholder> {
  const entries = names.map((name) => [name, sql.placeholder(name)]);
  return Object.fromEntries(entries);
}

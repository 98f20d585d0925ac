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

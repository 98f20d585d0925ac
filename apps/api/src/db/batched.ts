import { setImmediate } from 'node:timers/promises';
import type { Db } from './database';

/**
 * Answers the look-ups of one turn of the event loop with one query, since a round trip costs more
 * than the rows that it brings. A look-up never joins a query that has already left, so it sees
 * all that was committed before it was made.
 */
export function batched<Row>(
  read: (db: Db, keys: string[]) => Promise<Row[]>,
  keyOf: (row: Row) => string,
): (db: Db, key: string) => Promise<Row | undefined> {
  const gathering = new WeakMap<Db, { keys: Set<string>; rows: Promise<Map<string, Row>> }>();

  async function readSoon(db: Db, keys: Set<string>): Promise<Map<string, Row>> {
    await setImmediate();
    gathering.delete(db);
    return new Map((await read(db, [...keys])).map((row) => [keyOf(row), row]));
  }

  return async (db, key) => {
    let batch = gathering.get(db);
    if (!batch) {
      const keys = new Set<string>();
      batch = { keys, rows: readSoon(db, keys) };
      gathering.set(db, batch);
    }
    batch.keys.add(key);
    return (await batch.rows).get(key);
  };
}

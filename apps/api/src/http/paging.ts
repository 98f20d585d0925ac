import { idField, instantField } from '@kickstand/domain';
import { type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import * as v from 'valibot';
import { fieldProblem } from './problem';

export interface Page<Item> {
  readonly items: Item[];
  readonly nextCursor: string | null;
}

/** Makes a page of `rows`, which were fetched with `limit + 1` to learn whether more follow. */
export function toPage<Row>(rows: Row[], limit: number, keyOf: (row: Row) => unknown[]): Page<Row> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  const nextCursor = last ? Buffer.from(JSON.stringify(keyOf(last))).toString('base64url') : null;
  return { items: rows.slice(0, limit), nextCursor };
}

/** The key that `toPage` put into a cursor. */
export function readCursor<Key>(cursor: string, key: v.GenericSchema<unknown, Key>): Key {
  const json = Buffer.from(cursor, 'base64url').toString();
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), key), json);
  if (!result.success) throw fieldProblem('cursor', { code: 'bad_cursor' });
  return result.output;
}

export const instantAndId = v.strictTuple([instantField, idField]);

/** The rows after a cursor, in a list that runs newest first by `[at, id]`. */
export function olderThan(cursor: string | undefined, at: PgColumn, id: PgColumn): SQL | undefined {
  if (cursor === undefined) return undefined;
  const [lastAt, lastId] = readCursor(cursor, instantAndId);
  return sql`(${at}, ${id}) < (${lastAt.toISOString()}, ${lastId})`;
}

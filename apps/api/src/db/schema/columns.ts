import { type SQL, sql } from 'drizzle-orm';
import { bigint, type PgColumn, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { searchKey } from './search';

// Column builders have unwieldy types, so these leave theirs to inference.

export const primaryId = () => uuid().primaryKey().defaultRandom();

/** Has no default on purpose: every time comes from the API's clock, never the database's. */
export const instant = () => timestamp({ withTimezone: true, precision: 3 });

/** An amount in its currency's smallest unit. */
export const minorUnits = () => bigint({ mode: 'number' });

/** The row's `name` as a search compares it. Stored, since one search may compare thousands. */
export const nameKey = () =>
  text()
    .notNull()
    .generatedAlwaysAs(searchKey(sql.identifier('name')));

export function within(column: PgColumn, min: number, max: number): SQL {
  return sql`${column} between ${sql.raw(String(min))} and ${sql.raw(String(max))}`;
}

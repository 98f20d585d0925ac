import { type SQL, sql } from 'drizzle-orm';
import { bigint, type PgColumn, timestamp, uuid } from 'drizzle-orm/pg-core';

// Column builders have unwieldy types, so these three leave theirs to inference.

export const primaryId = () => uuid().primaryKey().defaultRandom();

/** Has no default on purpose: every time comes from the API's clock, never the database's. */
export const instant = () => timestamp({ withTimezone: true, precision: 3 });

/** An amount in its currency's smallest unit. */
export const minorUnits = () => bigint({ mode: 'number' });

export function within(column: PgColumn, min: number, max: number): SQL {
  return sql`${column} between ${sql.raw(String(min))} and ${sql.raw(String(max))}`;
}

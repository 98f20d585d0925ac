import type { Db } from './database';
import { execute } from './execute';

/** Removes the tables, the record of migrations and the job queue. */
export async function dropProductSchemas(db: Db): Promise<void> {
  await execute(db, 'DROP SCHEMA IF EXISTS public, drizzle, pgboss CASCADE; CREATE SCHEMA public');
}

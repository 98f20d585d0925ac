import pg from 'pg';
import type { Db } from './database';
import { execute } from './execute';

/** SQL that is true for a `pg_namespace` row that is not part of Postgres itself. */
export const OWN_SCHEMA = "nspname !~ '^pg_' AND nspname <> 'information_schema'";

export async function dropAllSchemas(db: Db): Promise<void> {
  const { rows } = await execute(db, `SELECT nspname FROM pg_namespace WHERE ${OWN_SCHEMA}`);
  const names = rows.map((row) => pg.escapeIdentifier(row.nspname));
  await execute(db, `DROP SCHEMA ${names.join(', ')} CASCADE; CREATE SCHEMA public`);
}

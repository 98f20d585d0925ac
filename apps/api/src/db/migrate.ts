import { type MigrationMeta, readMigrationFiles } from 'drizzle-orm/migrator';
import { OperatorError } from '../operator-error';
import { migrationsFolder } from '../paths';
import type { Database, Db, Tx } from './database';
import { execute } from './execute';

export type Migration = MigrationMeta;

// drizzle's own table, so that drizzle-kit agrees about what has been applied.
const JOURNAL = 'drizzle.__drizzle_migrations';

export function readMigrations(): Migration[] {
  return readMigrationFiles({ migrationsFolder });
}

/** The hashes of the migrations that a database has had, oldest first. */
export async function appliedMigrations(db: Db): Promise<string[]> {
  const journal = await execute(db, `SELECT WHERE to_regclass('${JOURNAL}') IS NOT NULL`);
  if (journal.rowCount === 0) return [];
  const { rows } = await execute<{ hash: string }>(db, `SELECT hash FROM ${JOURNAL} ORDER BY id`);
  return rows.map((row) => row.hash);
}

/** What is left to apply. Refuses data that has had a migration which this release lacks. */
export function pendingMigrations(
  migrations: Migration[],
  applied: string[],
  subject = 'The database',
): Migration[] {
  if (applied.some((hash, index) => hash !== migrations[index]?.hash)) {
    throw new OperatorError(
      `${subject} comes from a newer release of Kickstand than this one. Upgrade Kickstand to use it.`,
    );
  }
  return migrations.slice(applied.length);
}

/** Held until the transaction ends, which is the only kind of lock that works through a pooler. */
export async function lockSchema(tx: Tx): Promise<void> {
  await execute(tx, "SELECT pg_advisory_xact_lock(hashtext('kickstand schema'))");
  // Opening a table makes the session drop what it had cached about the schema before it waited.
  await execute(tx, 'SELECT FROM pg_namespace LIMIT 0');
}

export async function applyMigrations(tx: Tx, pending: Migration[]): Promise<void> {
  for (const migration of pending) {
    await execute(
      tx,
      `CREATE SCHEMA IF NOT EXISTS drizzle;
       CREATE TABLE IF NOT EXISTS ${JOURNAL} (id serial PRIMARY KEY, hash text NOT NULL, created_at bigint)`,
    );
    for (const statement of migration.sql) await execute(tx, statement);
    await execute(tx, `INSERT INTO ${JOURNAL} (hash, created_at) VALUES ($1, $2)`, [
      migration.hash,
      migration.folderMillis,
    ]);
  }
}

/** All or nothing, and safe from several instances at once; drizzle's migrator takes no lock. */
export function migrate(database: Database, migrations = readMigrations()): Promise<void> {
  return database.longTransaction(async (tx) => {
    await lockSchema(tx);
    await applyMigrations(tx, pendingMigrations(migrations, await appliedMigrations(tx)));
  });
}

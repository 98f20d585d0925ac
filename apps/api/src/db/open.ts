import { join } from 'node:path';
import type { Settings } from '../settings';
import type { Database } from './database';
import type { EmbeddedDatabase } from './embedded-folder';
import { appliedMigrations, migrate, pendingMigrations, readMigrations } from './migrate';
import { connectPostgres } from './postgres';

export const isEmbedded = (database: Database): database is EmbeddedDatabase =>
  'copyTo' in database;

/** Connects, leaving the tables as they are. */
export async function connectDatabase(settings: Settings): Promise<Database> {
  if (settings.databaseUrl) return connectPostgres(settings.databaseUrl, settings);
  // Loaded on demand, so that a server on Postgres never pays for the WebAssembly.
  const { openEmbeddedFolder } = await import('./embedded-folder');
  return openEmbeddedFolder(settings.dataDir);
}

/** Connects and brings the tables up to date. */
export async function openDatabase(
  settings: Settings,
  migrations = readMigrations(),
): Promise<Database> {
  const database = await connectDatabase(settings);
  try {
    const applied = await appliedMigrations(database.db);
    if (pendingMigrations(migrations, applied).length === 0) return database;
    if (isEmbedded(database) && applied.length > 0) {
      await database.copyTo(join(settings.dataDir, `database-before-migration-${applied.length}`));
    }
    await migrate(database, migrations);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}

import type { Database } from '../db/database';
import { connectPostgres } from '../db/postgres';
import { createScratchDatabase, type ScratchDatabase } from './cluster';

export interface TestDatabase {
  database: Database;
  /** Unset on the embedded database. */
  url?: string;
  /** Closes it too. */
  drop(): Promise<void>;
}

/** For `test.skipIf`: one connection cannot race, wait for a lock or time a statement out. */
export const onEmbedded = process.env.TEST_DATABASE === 'embedded';

/** A new database on the tests' shared cluster, for whoever connects by its address. */
export function createPostgresDatabase({ migrated = true } = {}): Promise<ScratchDatabase> {
  const template = process.env.TEST_TEMPLATE_URL;
  if (!template) throw new Error('This test project has no Postgres cluster');
  return createScratchDatabase(new URL('postgres', template).href, migrated ? template : undefined);
}

/** A fresh, migrated database of the kind that the test project names. */
export async function createTestDatabase(): Promise<TestDatabase> {
  if (onEmbedded) return (await import('./embedded-database')).createEmbeddedTestDatabase();
  const scratch = await createPostgresDatabase();
  const database = await connectPostgres(scratch.url);
  return {
    database,
    url: scratch.url,
    async drop() {
      await database.close();
      await scratch.drop();
    },
  };
}

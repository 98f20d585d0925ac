import { readFile } from 'node:fs/promises';
import { PGlite } from '@electric-sql/pglite';
import { extensions } from '../db/durable-pglite';
import { connectEmbedded } from '../db/embedded';
import { migrate } from '../db/migrate';
import { dropProductSchemas } from '../db/schemas';
import type { TestDatabase } from './database';
import { emptyDump } from './setup-embedded';

// Emptying an instance takes a fraction of the time that starting one does.
const spare: PGlite[] = [];

export async function createEmbeddedTestDatabase(): Promise<TestDatabase> {
  const pglite =
    spare.pop() ??
    (await PGlite.create({ extensions, loadDataDir: new Blob([await readFile(emptyDump)]) }));
  const database = connectEmbedded(pglite);
  await dropProductSchemas(database.db);
  await migrate(database);
  return {
    database,
    async drop() {
      await database.close();
      await pglite.exec('DISCARD ALL');
      spare.push(pglite);
    },
  };
}

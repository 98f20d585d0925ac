import { readFile } from 'node:fs/promises';
import { PGlite } from '@electric-sql/pglite';
import type { Db } from '../db/database';
import { extensions } from '../db/durable-pglite';
import { connectEmbedded } from '../db/embedded';
import { execute } from '../db/execute';
import { dropProductSchemas } from '../db/schemas';
import type { TestDatabase } from './database';
import { prepareSchema } from './prepare-schema';
import { emptyDump } from './setup-embedded';

interface Instance {
  pglite: PGlite;
  /** What `schemaStamp` said when the schema was last as the migrations leave it. */
  stamp?: string;
}

// Emptying an instance takes a small fraction of the time that starting one does.
const spare: Instance[] = [];

const CATALOGUES = ['pg_class', 'pg_attribute', 'pg_constraint', 'pg_trigger', 'pg_proc'];

/** Changes whenever a test creates, alters or drops something. */
async function schemaStamp(db: Db): Promise<string> {
  const sums = CATALOGUES.map((name) => `(SELECT sum(xmin::text::bigint) FROM ${name})`);
  return (await execute(db, `SELECT concat_ws(' ', ${sums.join(', ')}) AS stamp`)).rows[0]?.stamp;
}

async function deleteAllRows(db: Db): Promise<void> {
  const { rows } = await execute(
    db,
    `SELECT format('DELETE FROM %I;', tablename) AS step FROM pg_tables WHERE schemaname = 'public'
     UNION ALL SELECT format('SELECT setval(%L, 1, false);', sequencename)
     FROM pg_sequences WHERE schemaname = 'public'`,
  );
  // As a replica, Postgres checks no foreign keys, so the order does not matter.
  await execute(
    db,
    `BEGIN; SET LOCAL session_replication_role = replica;
     ${rows.map(({ step }) => step).join(' ')} DELETE FROM pgboss.job; COMMIT`,
  );
}

export async function createEmbeddedTestDatabase(): Promise<TestDatabase> {
  const instance = spare.pop() ?? {
    pglite: await PGlite.create({ extensions, loadDataDir: new Blob([await readFile(emptyDump)]) }),
  };
  const database = connectEmbedded(instance.pglite);
  if (instance.stamp === (await schemaStamp(database.db))) {
    await deleteAllRows(database.db);
  } else {
    await dropProductSchemas(database.db);
    await prepareSchema(database);
    instance.stamp = await schemaStamp(database.db);
  }
  return {
    database,
    async drop() {
      await database.close();
      await instance.pglite.exec('DISCARD ALL');
      spare.push(instance);
    },
  };
}

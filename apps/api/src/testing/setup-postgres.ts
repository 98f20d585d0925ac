import { connectPostgres } from '../db/postgres';
import { createScratchDatabase, startCluster } from './cluster';
import { prepareSchema } from './prepare-schema';

/** Global set-up for Vitest and Playwright: one cluster, with a migrated database to copy. */
export default async function setUpPostgres(): Promise<(() => Promise<void>) | undefined> {
  if (process.env.TEST_TEMPLATE_URL) return undefined;
  const cluster = await startCluster();
  const template = await createScratchDatabase(cluster.url);
  const database = await connectPostgres(template.url);
  await prepareSchema(database).finally(() => database.close());
  process.env.TEST_TEMPLATE_URL = template.url;
  return cluster.remove;
}

import { systemClock } from '../clock';
import type { Database } from '../db/database';
import { migrate } from '../db/migrate';
import { openJobQueue } from '../jobs/queue';

/** Everything that a first start creates, so that no test has to wait for it. */
export async function prepareSchema(database: Database): Promise<void> {
  await migrate(database);
  await openJobQueue(database, systemClock);
}

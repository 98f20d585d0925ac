import { expect, test } from 'vitest';
import { isUnavailable } from '../../apps/api/src/db/errors';
import { execute } from '../../apps/api/src/db/execute';
import { connectPostgres } from '../../apps/api/src/db/postgres';
import { onCleanUp } from '../support/cleanup';
import { freshDatabase } from '../support/databases';
import { startRelay } from '../support/faults/relay';
import { startPgBouncer } from '../support/pgbouncer';

async function open(url) {
  const database = await connectPostgres(url);
  onCleanUp(() => database.close());
  return database.db;
}

test('Postgres itself stops a slow read, directly and through PgBouncer', async () => {
  const direct = await freshDatabase();
  const reads = [direct, await startPgBouncer(direct)].map(async (url) => {
    const db = await open(url);
    await expect(execute(db, 'SELECT pg_sleep(60)')).rejects.toMatchObject({ code: '57014' });
    expect((await execute(db, 'SELECT')).rowCount).toBe(1);
  });
  await Promise.all(reads);
});

test('a connection that goes silent is given up and replaced', async () => {
  const relay = await startRelay(await freshDatabase());
  const db = await open(relay.url);
  await execute(db, 'SELECT');

  relay.fateOf = () => 'swallow';
  expect(await execute(db, 'SELECT').catch(isUnavailable)).toBe(true);
  relay.fateOf = () => 'pass';
  expect((await execute(db, 'SELECT')).rowCount).toBe(1);
});

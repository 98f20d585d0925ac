import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { expect, test } from 'vitest';
import { isUnavailable } from '../../apps/api/src/db/errors';
import { execute } from '../../apps/api/src/db/execute';
import { connectPostgres } from '../../apps/api/src/db/postgres';
import { onCleanUp } from '../support/cleanup';
import { freshDatabase } from '../support/databases';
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
  const url = new URL(await freshDatabase());
  const postgresPort = Number(url.port);
  const links = [];
  const relay = createServer((client) => {
    const server = connect(postgresPort, '127.0.0.1');
    for (const socket of [client, server]) socket.on('error', () => {});
    client.pipe(server).pipe(client);
    links.push(client);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  onCleanUp(() => relay.close());
  url.port = relay.address().port;

  const db = await open(url.href);
  await execute(db, 'SELECT');
  for (const link of links) link.unpipe();
  expect(await execute(db, 'SELECT').catch(isUnavailable)).toBe(true);
  expect((await execute(db, 'SELECT')).rowCount).toBe(1);
});

import { once } from 'node:events';
import { connect } from 'node:net';
import { expect, test } from 'vitest';
import { execute } from '../../apps/api/src/db/execute';
import { createCaller } from '../../apps/api/src/testing/caller';
import { queryOnce } from '../../apps/api/src/testing/cluster';
import { newInstallation, withDatabase } from '../support/databases';
import { sendTo } from '../support/http';
import { startApiProcess } from '../support/processes';
import { ridersReadyToBook } from '../support/riders';

const patiently = { timeout: 20_000 };

test('SIGTERM ends the live streams, refuses newcomers and finishes the booking under way', async () => {
  const env = await newInstallation('postgres');
  const server = await startApiProcess(env);
  const waitingForLocks = () =>
    queryOnce(
      env.DATABASE_URL,
      "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
    );

  await withDatabase(
    env,
    async ({ database, make }) => {
      const [rider] = await ridersReadyToBook(make, await make.workshop(), 1);
      const stream = await rider.api.raw('/api/v1/events');
      expect(stream.status).toBe(200);
      let confirming;
      await database.transaction(async (tx) => {
        await execute(tx, 'SELECT FROM motorcycles FOR UPDATE');
        confirming = rider.confirm();
        await expect.poll(waitingForLocks, patiently).toHaveLength(1);
        server.stop('SIGTERM');
        await stream.text();
        await expect(
          once(connect(new URL(server.url).port, '127.0.0.1'), 'connect'),
        ).rejects.toThrow('ECONNREFUSED');
      });
      expect((await confirming).status).toBe(201);
    },
    sendTo(server.url),
  );
  expect(await server.exited).toBe(0);
});

test('limits on passwords, codes and network addresses hold across instances', async () => {
  const env = await newInstallation('postgres');
  const servers = await Promise.all(
    [env, { ...env, TRUST_PROXY: 'loopback' }].map((each) => startApiProcess(each)),
  );
  const [direct, proxied] = servers.map(({ url }) => createCaller(sendTo(url)));
  const body = { email: 'rita@example.com', password: 'a guess' };
  const allowedOf = async (count, route) => {
    const calls = Array.from({ length: count }, (_, n) =>
      (n % 2 ? direct : proxied)[route]({ body }),
    );
    return (await Promise.all(calls)).filter(({ status }) => status !== 429).length;
  };
  expect(await allowedOf(14, 'signIn')).toBe(10);
  expect(await allowedOf(8, 'forgotPassword')).toBe(5);

  await queryOnce(
    env.DATABASE_URL,
    "UPDATE attempts SET count = 600, expires_at = now() + interval '1 hour' WHERE rule = 'network'",
  );
  const request = { body: { ...body, email: 'rui@example.com' } };
  const forwarded = { ...request, headers: { 'x-forwarded-for': '203.0.113.7' } };
  expect((await proxied.signIn(request)).body.code).toBe('rate_limited');
  expect((await direct.signIn(forwarded)).body.code).toBe('rate_limited');
  expect((await proxied.signIn(forwarded)).body.code).toBe('wrong_credentials');
});

import { expect, test } from 'vitest';
import { startCluster } from '../../apps/api/src/testing/cluster';
import { onCleanUp } from '../support/cleanup';
import { startApiProcess } from '../support/processes';

test('while Postgres is down the server answers 503, and it recovers by itself', async () => {
  const cluster = await startCluster();
  onCleanUp(cluster.remove);
  const server = await startApiProcess({ DATABASE_URL: cluster.url });
  const health = async () => (await fetch(`${server.url}/api/v1/health`)).status;
  expect(await health()).toBe(200);
  await cluster.stop();
  expect(await health()).toBe(503);
  await cluster.start();
  expect(await health()).toBe(200);
  expect(await server.stop()).toBe(0);
});

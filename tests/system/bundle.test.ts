import { routes, statusOf, toWire } from '@kickstand/contract';
import { expect, test } from 'vitest';
import { throughOutage } from '../../apps/api/src/db/outage';
import { openTestApi } from '../../apps/api/src/testing/api';
import { createCaller, sendWire } from '../../apps/api/src/testing/caller';
import { takeSavepoint } from '../../apps/api/src/testing/savepoint';
import { buildScene } from '../../apps/api/src/testing/scene';
import { specimenOf } from '../../apps/api/src/testing/specimens';
import { builtCommand } from '../../scripts/lib/build-server';
import { onCleanUp } from '../support/cleanup';
import { sendTo } from '../support/http';
import { startApiProcess } from '../support/processes';

const stopClockAt = (now) =>
  `data:text/javascript,import { mock } from 'node:test';
   mock.timers.enable({ apis: ['Date'], now: ${+now} })`;

// The other tests of routes run the sources, and a library may load differently once bundled.
test('the built server serves every route', async () => {
  const api = await openTestApi();
  onCleanUp(api.close);
  const scene = await buildScene(api);
  await api.services.settled();
  const command = [process.execPath, '--import', stopClockAt(api.clock.now()), builtCommand];
  const server = await startApiProcess({ DATABASE_URL: api.databaseUrl }, command);
  const savepoint = await takeSavepoint(api.db);

  // Only an empty installation takes `setup`: the test of the package calls it.
  for (const name of Object.keys(routes).filter((each) => each !== 'setup')) {
    const { caller, ...request } = specimenOf(name, scene);
    const built = createCaller(sendTo(server.url), caller.accessToken);
    const { status } = await sendWire(built, toWire(routes[name], request));
    expect.soft(status, name).toBe(statusOf(routes[name]));
    // The server may be recording a notice just now, and deadlock with this.
    await throughOutage(() => savepoint.rewind());
  }
});

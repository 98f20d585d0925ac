import { routes, toWire } from '@kickstand/contract';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { openTestApi } from '../testing/api';
import { sendWire } from '../testing/caller';
import { takeSavepoint } from '../testing/savepoint';
import { buildScene } from '../testing/scene';
import { specimenOf } from '../testing/specimens';

/** A code that was lost on the way must be replaced, as must the tokens of the public routes. */
const GIVES_A_NEW_SECRET = ['issueClaimCode'];
const writes = Object.keys(routes)
  .filter((name) => routes[name].method !== 'GET' && routes[name].access !== 'public')
  .filter((name) => !GIVES_A_NEW_SECRET.includes(name));

let api;
let scene;
let start;

beforeAll(async () => {
  api = await openTestApi();
  scene = await buildScene(api);
  await api.services.settled();
  start = await takeSavepoint(api.db);
});
afterAll(() => api.close());

test.each(writes)('%s, repeated after a lost reply, does nothing twice', async (name) => {
  const { caller, ...request } = specimenOf(name, scene);
  const idempotencyKey = routes[name].idempotent && 'one attempt';
  async function send() {
    const { status } = await sendWire(
      caller.api,
      toWire(routes[name], { ...request, idempotencyKey }),
    );
    await api.services.settled();
    return status;
  }
  await start.rewind();
  expect(await send()).toBeLessThan(300);
  const afterFirst = await takeSavepoint(api.db);

  expect(await send()).toBeLessThan(500);
  const { changedTables } = await afterFirst.rewind();
  expect(changedTables.filter((table) => table !== 'attempts')).toEqual([]);
});

test('a service type sent twice at once is added once, and a namesake that differs is added', async () => {
  const { api: admin } = scene.insiders.admin;
  const add = async (values) => {
    const body = { name: 'Tyres', durationMinutes: 30, ...values };
    return (await admin.createServiceType({ body })).body.id;
  };
  const retired = await add({ active: false });
  const [first, repeat] = await Promise.all([add(), add()]);

  expect(repeat).toBe(first);
  expect(new Set([retired, first, await add({ durationMinutes: 45 })]).size).toBe(3);
});

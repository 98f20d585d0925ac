import { routes, toWire } from '@kickstand/contract';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { runDueJobs } from '../jobs/workers';
import { createLog } from '../log';
import { openTestApi } from '../testing/api';
import { spoiltRequests } from '../testing/bad-input/requests';
import { variantsOf } from '../testing/bad-input/variants';
import { sendWire } from '../testing/caller';
import { takeSavepoint } from '../testing/savepoint';
import { buildScene } from '../testing/scene';
import { specimenOf } from '../testing/specimens';

// The soak run sends every request, and reads everything back after each one that was accepted.
const isThorough = process.env.BAD_INPUT === 'all';
const SAMPLE_PER_ROUTE = 30;
const seed = Number(process.env.SEED ?? 1);

/** A refused guess is counted, and uses up one of a code's tries. */
const COUNTERS = ['attempts', 'mailed_codes'];
const REFUSED_BEFORE_ITS_HANDLER = /"code":"(invalid_input|malformed_body|body_too_large)"/;

const loggedErrors = [];
let api;
let scene;
let savepoint;

beforeAll(async () => {
  const log = createLog({ logLevel: 'error' }, { write: (line) => loggedErrors.push(line) });
  api = await openTestApi({ overrides: { log }, limits: { requestsPerMinute: 1e9 } });
  scene = await buildScene(api);
  await api.make.workshop();
  await api.services.settled();
  savepoint = await takeSavepoint(api.db);
});
afterAll(() => api.close());

async function changedData() {
  await api.services.settled();
  return (await savepoint.rewind()).changedTables.filter((table) => !COUNTERS.includes(table));
}

async function realCursor(caller, route, request) {
  if (!route.query?.entries?.cursor) return undefined;
  const query = { ...request.query, limit: 1 };
  const { text } = await sendWire(caller, toWire(route, { ...request, query }));
  const { nextCursor } = JSON.parse(text);
  expect(nextCursor, 'The scene needs two items for this list').toBeTypeOf('string');
  return nextCursor;
}

async function requestsFor(name) {
  const route = routes[name];
  const requests = [];
  for (const { caller: person, ...request } of variantsOf(name, scene)) {
    const caller = route.access === 'public' ? api.nobody : person.api;
    const cursor = await realCursor(caller, route, request);
    const target = { route, request, cursor, seed, ids: scene.ids, now: api.clock.now() };
    requests.push(...spoiltRequests(target).map((spoilt) => ({ ...spoilt, caller })));
  }
  if (isThorough || requests.length <= SAMPLE_PER_ROUTE) return requests;
  const size = { minLength: SAMPLE_PER_ROUTE, maxLength: SAMPLE_PER_ROUTE };
  return fc.sample(fc.shuffledSubarray(requests, size), { seed, numRuns: 1 })[0];
}

/** What was stored without complaint may still break whatever reads it. */
async function readEverything() {
  const reads = Object.entries(routes).filter(
    ([, { method, access }]) => method === 'GET' && access !== 'public',
  );
  await Promise.all(
    reads.map(([name, route]) => {
      const { caller, ...request } = specimenOf(name, scene);
      return sendWire(caller.api, toWire(route, request));
    }),
  );
  await runDueJobs(api.services);
}

test.each(Object.keys(routes))(
  'bad input to %s gives no 500 and changes no data',
  { timeout: 600_000 },
  async (name) => {
    const faults = [];
    for (const { caller, how, wire, isBad } of await requestsFor(name)) {
      const { status, text } = await sendWire(caller, wire);
      if (REFUSED_BEFORE_ITS_HANDLER.test(text)) continue;
      const mayChange = status < 400 && !isBad && wire.method !== 'GET';
      if (mayChange && isThorough) await readEverything();
      const changed = await changedData();
      if (status >= 500) faults.push(`${how} gave ${status}`);
      if (!mayChange && changed.length > 0)
        faults.push(`${how} gave ${status}, changed ${changed}`);
      faults.push(...loggedErrors.splice(0).map((line) => `${how} logged ${line}`));
    }
    expect(faults).toEqual([]);
    expect(await changedData()).toEqual([]);
  },
);

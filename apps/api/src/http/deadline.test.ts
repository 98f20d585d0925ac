import { routes, toWire } from '@kickstand/contract';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { execute } from '../db/execute';
import { openTestApi } from '../testing/api';
import { createCaller, sendWire } from '../testing/caller';
import { onEmbedded } from '../testing/database';
import { takeSavepoint } from '../testing/savepoint';
import { buildScene } from '../testing/scene';
import { specimenOf } from '../testing/specimens';
import { createApp } from './app';

const writes = Object.keys(routes).filter((name) => routes[name].method !== 'GET');

describe.skipIf(onEmbedded)('a request that was answered 503 for its time-out', () => {
  let api;
  let scene;
  let savepoint;
  let send;

  beforeAll(async () => {
    api = await openTestApi({ env: { LOG_LEVEL: 'silent' } });
    scene = await buildScene(api);
    await api.services.settled();
    savepoint = await takeSavepoint(api.db);
    const impatient = createApp(api.services, { timeoutMs: 30 });
    send = (path, init) =>
      impatient.fetch(new Request(`http://localhost${path}`, init), { clientAddress: '127.0.0.1' });
  });
  afterAll(() => api.close());

  test.each(writes)('commits nothing once its lock comes free: %s', async (name) => {
    const { caller, ...request } = specimenOf(name, scene);
    const mailsBefore = api.mails.length;
    const { status } = await api.services.database.transaction(async (tx) => {
      const { rows } = await execute(
        tx,
        "SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
      );
      // Lets every read through, and no write.
      await execute(tx, `LOCK ${rows.map(({ tablename }) => tablename)} IN EXCLUSIVE MODE`);
      return sendWire(createCaller(send, caller.accessToken), toWire(routes[name], request));
    });
    await api.services.settled();

    const { changedTables } = await savepoint.rewind();
    // A guess is counted against its limits whatever comes of it.
    const counters = ['attempts', ...(request.body?.code ? ['mailed_codes'] : [])];
    expect(changedTables.filter((table) => !counters.includes(table))).toEqual([]);
    expect(api.mails).toHaveLength(mailsBefore);
    // A preview writes nothing, and so may be in time.
    expect([503, 200]).toContain(status);
  });
});

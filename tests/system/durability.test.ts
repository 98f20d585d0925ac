import { fstatSync, fsyncSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test, vi } from 'vitest';
import { execute } from '../../apps/api/src/db/execute';
import { newInstallation, withDatabase } from '../support/databases';
import { sendTo } from '../support/http';
import { kickstand, startApiProcess } from '../support/processes';
import { ridersReadyToBook } from '../support/riders';

vi.mock('node:fs', async (original) => {
  const fs = await original();
  return { ...fs, fsyncSync: vi.fn(fs.fsyncSync) };
});

test('every commit on the embedded database syncs its log to disk', async () => {
  const env = await newInstallation('embedded');
  await withDatabase(env, async ({ database }) => {
    const log = join(env.DATA_DIR, 'database/pg_wal');
    const logFiles = readdirSync(log).map((name) => statSync(join(log, name)).ino);
    for (const name of ['first', 'second', 'third']) {
      await database.transaction(async (tx) => {
        await execute(tx, 'INSERT INTO secrets (name, value) VALUES ($1, $1)', [name]);
        fsyncSync.mockClear();
      });
      const synced = fsyncSync.mock.calls.map(([file]) => fstatSync(file).ino);
      expect(logFiles).toContain(synced[0]);
    }
  });
});

test('killing the server loses no booking confirmed on the embedded database', async () => {
  const env = await newInstallation('embedded');
  let server;
  const riders = await withDatabase(
    env,
    async ({ make }) => ridersReadyToBook(make, await make.workshop({ capacityPerSlot: 40 }), 40),
    (path, init) => sendTo(server.url)(path, init),
  );
  server = await startApiProcess(env);

  const confirmed = [];
  await Promise.allSettled(
    riders.map(async (rider) => {
      const { status, body } = await rider.confirm();
      if (status === 201) confirmed.push({ rider, booking: body });
      if (confirmed.length === 10) server.stop('SIGKILL');
    }),
  );
  expect(await server.exited).toBeNull();

  server = await startApiProcess(env);
  for (const { rider, booking } of confirmed) {
    const { body } = await rider.api.getBooking({ params: { id: booking.id } });
    expect(body).toMatchObject({ protocol: booking.protocol, status: 'scheduled' });
  }
});

test('a second process on the same DATA_DIR is refused, and the first carries on', async () => {
  const env = await newInstallation('embedded');
  const first = await startApiProcess(env);
  const second = await kickstand([], env);
  expect(second.code).toBe(1);
  expect(second.output).toContain(`Another Kickstand process is using ${env.DATA_DIR}`);
  expect((await fetch(`${first.url}/api/v1/health`)).status).toBe(200);
  expect(statSync(env.DATA_DIR).mode & 0o777).toBe(0o700);
});

import { mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { bookings } from '../../apps/api/src/db/schema/bookings';
import { startTestApp } from '../support/app';
import { scratchFolder } from '../support/cleanup';
import { DATABASE_KINDS, newInstallation, withDatabase } from '../support/databases';
import { sendTo } from '../support/http';
import { kickstand, startApiProcess } from '../support/processes';
import { ridersReadyToBook } from '../support/riders';
import { allRows } from '../support/tables';

const backupFile = () => join(scratchFolder(), 'test.backup');
const rowsOf = (env) => withDatabase(env, ({ database }) => allRows(database));
const succeeds = { code: 0, output: expect.stringMatching(/^(Backed up|Restored) \d+ rows/m) };
const refused = (text) => ({ code: 1, output: expect.stringMatching(`^.*${text}.*\n$`) });

async function usedInstallation(kind) {
  const env = await newInstallation(kind);
  const { make, close } = await startTestApp(env);
  const workshop = await make.workshop({ name: 'Oficina "São João", \\ nº 1 🏍️' });
  const { rider, bike } = await make.completedBooking(workshop);
  await make.booking(workshop, { rider, bike, mileageKm: 9000 });
  await close();
  return env;
}

test.each([
  ['embedded', ['embedded', 'postgres']],
  ['postgres', ['postgres']],
])('a backup of %s restores into an empty %j with equal tables', async (from, targets) => {
  const [source, file] = [await usedInstallation(from), backupFile()];
  const before = await rowsOf(source);
  expect(before.bookings).toHaveLength(2);
  expect(await kickstand(['backup', file], source)).toEqual(succeeds);
  expect(statSync(file).mode & 0o777).toBe(0o600);
  for (const kind of targets) {
    const target = await newInstallation(kind);
    // Having been started is not holding data.
    if (from === 'postgres')
      await (await startTestApp({ ...target, JWT_SECRET: undefined })).close();
    expect(await kickstand(['restore', file], target)).toEqual(succeeds);
    expect(await rowsOf(target)).toEqual(before);
    const { make } = await startTestApp(target);
    const { booking } = await make.booking(await make.workshop());
    expect(booking.protocol).toMatch(/-0003$/);
  }
});

async function expectDamageToBeReplaced(env, file) {
  const inData = (path) => join(env.DATA_DIR, path);
  const advice = 'damaged.*kickstand restore --replace';
  writeFileSync(inData('database/global/pg_control'), 'spoilt');
  expect(await kickstand(['restore', file], env)).toEqual(refused(advice));
  rmSync(inData('database/PG_VERSION'));
  await expect(rowsOf(env)).rejects.toThrow(new RegExp(advice));

  const earlier = 'database-before-restore-2020-01-01T000000Z';
  mkdirSync(inData(earlier));
  const restored = await kickstand(['restore', file, '--replace'], env);
  expect(restored).toEqual(succeeds);
  const [kept] = restored.output.match(/\S+database-before-restore-\d\S+/);
  expect(readFileSync(join(kept, 'global/pg_control'), 'utf8')).toBe('spoilt');
  expect(readdirSync(env.DATA_DIR)).toContain(earlier);
}

test.each(DATABASE_KINDS)(
  'on %s, backup works while serving, and restore is careful',
  async (kind) => {
    const [env, file] = [await newInstallation(kind), backupFile()];
    let server;
    const [early, late, ...others] = await withDatabase(
      env,
      async ({ make }) => ridersReadyToBook(make, await make.workshop({ capacityPerSlot: 30 }), 30),
      (path, init) => sendTo(server.url)(path, init),
    );
    const DATABASE_URL = env.DATABASE_URL && `${env.DATABASE_URL}?application_name=shop`;
    server = await startApiProcess({ ...env, DATABASE_URL });
    const kept = await early.confirm();

    const backingUp = kickstand(['backup', file], env);
    for (const rider of others) {
      expect((await rider.confirm()).status).toBe(201);
      await Promise.race([backingUp, new Promise((resolve) => setTimeout(resolve, 50))]);
    }
    expect(await backingUp).toEqual(succeeds);
    if (kind === 'embedded')
      expect(readdirSync(join(env.DATA_DIR, 'backups-under-way'))).toEqual([]);
    const discarded = await late.confirm();

    expect(await kickstand(['backup', file], env)).toEqual(refused('exists already'));
    expect(await kickstand(['restore', file, '--replace'], env)).toEqual(refused('Stop it'));
    await server.stop();
    expect(await kickstand(['restore', file], env)).toEqual(refused('Add --replace'));
    if (kind === 'embedded') await expectDamageToBeReplaced(env, file);
    else expect(await kickstand(['restore', file, '--replace'], env)).toEqual(succeeds);

    const rows = await withDatabase(env, ({ database }) => database.db.select().from(bookings));
    expect(rows.map(({ id }) => id)).toContain(kept.body.id);
    expect(rows.map(({ id }) => id)).not.toContain(discarded.body.id);
  },
);

test('a backup of the wrong place, or to one, is refused in one line', async () => {
  const nowhere = join(scratchFolder(), 'missing/test.backup');
  const env = await newInstallation('postgres');
  expect(await kickstand(['backup'])).toEqual(refused('There is no database in'));
  expect(await kickstand(['backup'], env)).toEqual(refused('holds no Kickstand data'));
  await withDatabase(env, ({ make }) => make.rider());
  expect(await kickstand(['backup', nowhere], env)).toEqual(refused('Cannot write'));
  expect(await kickstand(['restore', nowhere], env)).toEqual(refused('Cannot read'));
});

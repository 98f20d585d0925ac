import { readdirSync } from 'node:fs';
import { MINUTE } from '@kickstand/domain';
import { expect, test } from 'vitest';
import { openBackup } from '../../apps/api/src/backup/read';
import { restore } from '../../apps/api/src/cli/restore';
import { readMigrations } from '../../apps/api/src/db/migrate';
import { connectDatabase } from '../../apps/api/src/db/open';
import { runDueJobs } from '../../apps/api/src/jobs/workers';
import { readSettings } from '../../apps/api/src/settings';
import { callerWith, signIn } from '../../apps/api/src/testing/accounts';
import { PERSONAL } from '../../apps/api/src/testing/personal-data';
import manifest from '../../package.json';
import { onCleanUp, scratchFolder } from '../support/cleanup';
import { newInstallation } from '../support/databases';
import { backupOf, openInstallation, releasesFolder, unpackDatabase } from '../support/releases';
import { allRows } from '../support/tables';

const releases = readdirSync(releasesFolder);

async function unpacked(version) {
  const env = { DATA_DIR: scratchFolder() };
  unpackDatabase(version, env.DATA_DIR);
  const database = await connectDatabase(readSettings(env));
  return { env, released: await allRows(database).finally(() => database.close()) };
}

/** A later release may add columns and tables. One that moves or drops data must say so here. */
function expectSameRows(present, released) {
  for (const [table, rows] of Object.entries(released)) {
    const columns = Object.keys(JSON.parse(rows[0]));
    const values = (row) => JSON.stringify(columns.map((column) => JSON.parse(row)[column]));
    expect(present[table]?.map(values).sort(), table).toEqual(rows.map(values).sort());
  }
}

async function expectWhole(env, released) {
  const api = await openInstallation(env);
  onCleanUp(api.close);
  expectSameRows(await allRows(api.services.database), released);

  api.clock.advance(150 * MINUTE);
  expect(await runDueJobs(api.services)).toEqual({ failed: [] });
  expect(api.mails.map(({ subject }) => subject)).toContainEqual(
    expect.stringContaining('Booking confirmed'),
  );

  const rider = callerWith(api, (await signIn(api, PERSONAL.email)).body);
  const { items: history } = (await rider.listBookings()).body;
  for (const booking of history) {
    expect((await rider.getBooking({ params: booking })).body.protocol).toBe(booking.protocol);
  }
  const { items: garage } = (await rider.listMotorcycles()).body;
  const bike = garage.find(({ activeBooking }) => !activeBooking);
  const { unitId, serviceTypeId } = history[0];
  const wish = { motorcycleId: bike.id, mileageKm: 20_000, unitId, serviceTypeId };
  const { body } = await rider.createBooking({ body: { ...wish, startsAt: '2027-03-15T10:00Z' } });
  expect(Number(body.protocol.slice(-4))).toBe(released.bookings.length + 1);
}

test('this release has a database with all its migrations in tests/releases; if not, run npm run keep-release', async () => {
  const { header } = await openBackup(backupOf(manifest.version));
  expect(header.migrations).toEqual(readMigrations().map(({ hash }) => hash));
});

test.each(releases)(
  'the database of release %s opens whole, and so does its backup on Postgres',
  async (version) => {
    const { env, released } = await unpacked(version);
    await expectWhole(env, released);

    const onPostgres = await newInstallation('postgres');
    await restore(readSettings(onPostgres), backupOf(version), {});
    await expectWhole(onPostgres, released);
  },
);

import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Booking, Tokens } from '@kickstand/contract';
import { addDays } from '@kickstand/domain';
import { expect } from 'vitest';
import { type Answer, createCaller, type TestCaller } from '../../apps/api/src/testing/caller';
import { bodyOf, everyDay, TEST_PASSWORD } from '../../apps/api/src/testing/fixtures';
import manifest from '../../package.json' with { type: 'json' };
import { runOrThrow } from '../../scripts/lib/run';
import { scratchFolder } from './cleanup';
import { sendTo } from './http';
import { Mailbox } from './mail';
import { type ApiProcess, kickstand, startApiProcess } from './processes';

/** Installs the package from `source` into an empty folder, and returns that folder. */
export async function installFrom(source: string): Promise<string> {
  const folder = scratchFolder();
  writeFileSync(join(folder, 'package.json'), '{}');
  await runOrThrow(`cd "${folder}" && npm install --prefer-offline --no-audit "${source}"`);
  return folder;
}

/** From the set-up link to a confirmed booking, by nothing but HTTP and the mail. */
async function firstBooking(server: ApiProcess, mailbox: Mailbox): Promise<Booking> {
  const send = sendTo(server.url);
  const nobody = createCaller(send);
  const signedIn = (answer: Answer<Tokens>): TestCaller =>
    createCaller(send, async () => bodyOf(answer).accessToken);
  const [, token = ''] = await server.prints(/setup\?token=(\S+)\n/);
  const ada = { name: 'Ada', email: 'ada@example.com', password: TEST_PASSWORD };
  const admin = signedIn(await nobody.setup({ body: { ...ada, token } }));
  const place = { name: 'Alfama', addressText: 'Rua Nova 4', city: 'Lisbon', timezone: 'UTC' };
  const capacity = { hours: everyDay(['08:00', '17:00']), slotMinutes: 60, capacityPerSlot: 1 };
  const unit = bodyOf(await admin.createUnit({ body: { ...place, ...capacity } }));
  const service = bodyOf(
    await admin.createServiceType({ body: { name: 'Oil', durationMinutes: 60 } }),
  );

  const rita = { ...ada, name: 'Rita', email: 'rita@example.com' };
  bodyOf(await nobody.signUp({ body: rita }));
  const code = await mailbox.code(rita.email);
  const rider = signedIn(await nobody.verifyEmail({ body: { ...rita, code } }));
  const bike = { model: 'MT-07', plate: 'AB-12-CD', colour: 'Blue', year: 2022, mileageKm: 8400 };
  const motorcycleId = bodyOf(await rider.createMotorcycle({ body: bike })).id;
  const wish = { motorcycleId, mileageKm: 8500, unitId: unit.id, serviceTypeId: service.id };
  const startsAt = `${addDays(unit.today, 2)}T10:00Z`;
  return bodyOf(await rider.createBooking({ body: { ...wish, startsAt } }));
}

export async function expectWorkingInstallation(folder: string): Promise<void> {
  const command = [join(folder, 'node_modules/.bin/kickstand')];
  for (const tool of ['esbuild', 'tsx', 'typescript', 'expo']) {
    expect(existsSync(join(folder, 'node_modules', tool)), tool).toBe(false);
  }
  expect((await kickstand(['--version'], {}, command)).output).toBe(`${manifest.version}\n`);

  const DATA_DIR = scratchFolder();
  const server = await startApiProcess({ DATA_DIR }, command);
  const script = (await (await fetch(server.url)).text()).match(/<script[^>]* src="([^"]+)"/)?.[1];
  expect((await fetch(server.url + script)).headers.get('content-type')).toContain('javascript');
  expect((await firstBooking(server, new Mailbox(DATA_DIR))).protocol).toMatch(/^MNT-\d{6}-0001$/);
  expect(await server.stop()).toBe(0);
}

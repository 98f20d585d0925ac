import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect } from 'vitest';
import manifest from '../../package.json' with { type: 'json' };
import { runOrThrow } from '../../scripts/lib/run';
import { scratchFolder } from './cleanup';
import { withDatabase } from './databases';
import { sendTo } from './http';
import { kickstand, startApiProcess } from './processes';
import { ridersReadyToBook } from './riders';

/** Installs the package from `source` into an empty folder, and returns that folder. */
export async function installFrom(source: string): Promise<string> {
  const folder = scratchFolder();
  writeFileSync(join(folder, 'package.json'), '{}');
  await runOrThrow(`cd "${folder}" && npm install --prefer-offline --no-audit "${source}"`);
  return folder;
}

export async function expectWorkingInstallation(folder: string): Promise<void> {
  const command = [join(folder, 'node_modules/.bin/kickstand')];
  for (const tool of ['esbuild', 'tsx', 'typescript', 'expo']) {
    expect(existsSync(join(folder, 'node_modules', tool)), tool).toBe(false);
  }
  expect((await kickstand(['--version'], {}, command)).output).toBe(`${manifest.version}\n`);

  const env = { DATA_DIR: scratchFolder(), JWT_SECRET: 'shared by the test and the server' };
  let server = await startApiProcess(env, command);
  const script = (await (await fetch(server.url)).text()).match(/<script[^>]* src="([^"]+)"/)?.[1];
  expect((await fetch(server.url + script)).headers.get('content-type')).toContain('javascript');
  expect(await server.stop()).toBe(0);

  const [rider] = await withDatabase(
    env,
    async ({ make }) => ridersReadyToBook(make, await make.workshop(), 1),
    (path, init) => sendTo(server.url)(path, init),
  );
  server = await startApiProcess(env, command);
  expect((await rider?.confirm())?.body.protocol).toMatch(/^MNT-\d{6}-0001$/);
}

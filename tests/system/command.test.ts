import { chmodSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { connectPostgres } from '../../apps/api/src/db/postgres';
import { queryOnce } from '../../apps/api/src/testing/cluster';
import { freePort } from '../../apps/api/src/testing/programs';
import { root } from '../../scripts/lib/run';
import { startTestApp } from '../support/app';
import { scratchFolder } from '../support/cleanup';
import { freshDatabase } from '../support/databases';
import { kickstand, startApiProcess } from '../support/processes';

async function expectRefusal(args, env, line) {
  const { code, output } = await kickstand(args, env);
  expect(output.replace(/^Opening .*\n/, '').split('\n')).toEqual([
    expect.stringMatching(line),
    '',
  ]);
  expect(output).not.toContain('hunter2');
  expect(code).toBe(1);
}

test.each(['--help', 'help'])(
  '%s names every subcommand, even with a wrong setting',
  async (help) => {
    const { code, output } = await kickstand([help], { PORT: 'eighty' });
    expect(code).toBe(0);
    expect(output).toMatch(/serve.*backup.*restore.*recover-admin/s);
  },
);

test('a mistyped subcommand does not start a server', () =>
  expectRefusal(['bakup'], {}, 'There is no command "bakup"'));

test('a wrong setting gets one line', () =>
  expectRefusal([], { PORT: 'eighty' }, 'PORT must be a whole number'));

test('a taken port gets one line', async () => {
  const PORT = new URL((await startTestApp()).url).port;
  await expectRefusal([], { PORT, DATABASE_URL: await freshDatabase() }, `Port ${PORT} is taken`);
});

test('an unreachable or missing database gets one line, without its password', async () => {
  const silent = `postgres://shop:hunter2@127.0.0.1:${await freePort()}/kickstand`;
  await expectRefusal([], { DATABASE_URL: silent }, 'Cannot reach the database.*ECONNREFUSED');
  const missing = `${await freshDatabase()}_mistyped`;
  await expectRefusal([], { DATABASE_URL: missing }, 'Cannot reach the database.*does not exist');
});

test('a database with the wrong rights, encoding, certificate or listener gets one line', async () => {
  const url = await freshDatabase({ migrated: false });
  const name = new URL(url).pathname.slice(1);
  await queryOnce(url, `CREATE USER ${name}`);
  await expectRefusal(
    [],
    { DATABASE_URL: url.replace('postgres@', `${name}@`) },
    'must own the database',
  );

  await queryOnce(url, `CREATE DATABASE ${name}_ascii TEMPLATE template0 ENCODING 'SQL_ASCII'`);
  await expect(connectPostgres(`${url}_ascii`)).rejects.toThrow("ENCODING 'UTF8'");
  await expect(connectPostgres(`${url}?sslrootcert=missing.pem`)).rejects.toThrow(
    /DATABASE_URL.*missing.pem/,
  );
  for (const databaseListenUrl of [`${url}_mistyped`, `${url}_ascii`]) {
    await expect(connectPostgres(url, { databaseListenUrl })).rejects.toThrow(
      'DATABASE_LISTEN_URL',
    );
  }
});

test('a DATA_DIR that cannot be made gets one line', async () => {
  const file = join(scratchFolder(), 'a-file');
  writeFileSync(file, '');
  await expectRefusal([], { DATA_DIR: join(file, 'data') }, 'Cannot use DATA_DIR');
});

test('a shared folder is refused as DATA_DIR, not closed to its other users', async () => {
  const DATA_DIR = scratchFolder();
  chmodSync(DATA_DIR, 0o1777);
  await expectRefusal([], { DATA_DIR }, 'Cannot use DATA_DIR: it is shared');
  expect(statSync(DATA_DIR).mode & 0o777).toBe(0o777);
});

test('stopping npm start stops the server too', async () => {
  const env = { DATABASE_URL: await freshDatabase(), npm_config_update_notifier: 'false' };
  const server = await startApiProcess(env, ['npm', '--prefix', root, 'start']);
  expect(await server.stop('SIGTERM')).toBe(0);
  await expect(fetch(server.url)).rejects.toThrow();
});

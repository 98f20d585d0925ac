import { readdirSync, readFileSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { generateDrizzleJson } from 'drizzle-kit/api';
import { expect, test } from 'vitest';
import { appliedMigrations, readMigrations } from '../../apps/api/src/db/migrate';
import { openDatabase } from '../../apps/api/src/db/open';
import { users } from '../../apps/api/src/db/schema/accounts';
import { migrationsFolder } from '../../apps/api/src/paths';
import { readSettings } from '../../apps/api/src/settings';
import { queryOnce } from '../../apps/api/src/testing/cluster';
import { newInstallation, withDatabase } from '../support/databases';
import { nextRelease } from '../support/migrations';
import { startPgBouncer } from '../support/pgbouncer';
import { kickstand, startApiProcess } from '../support/processes';

const upgrade = async (env, migrations = nextRelease()) =>
  (await openDatabase(readSettings(env), migrations)).close();

test('the migrations match the tables; if not, run drizzle-kit generate in apps/api', () => {
  const modules = import.meta.glob('../../apps/api/src/db/schema/*.ts', { eager: true });
  const exports = Object.values(modules).flatMap((module) => Object.values(module));
  const wanted = generateDrizzleJson({ ...exports }, undefined, undefined, 'snake_case');
  const meta = join(migrationsFolder, 'meta');
  const latest = readdirSync(meta)
    .filter((name) => name.includes('snapshot'))
    .sort()
    .at(-1);
  const { id, prevId, _meta, ...migrated } = JSON.parse(readFileSync(join(meta, latest), 'utf8'));
  const shape = JSON.parse(JSON.stringify(wanted));
  expect(migrated).toEqual({ ...shape, id: undefined, prevId: undefined, _meta: undefined });
});

test.each(['directly', 'through PgBouncer'])(
  'servers that start together on an empty database, %s, migrate it once and print one set-up link',
  async (route) => {
    const env = await newInstallation('postgres');
    const DATABASE_URL =
      route === 'directly' ? env.DATABASE_URL : await startPgBouncer(env.DATABASE_URL);
    const servers = await Promise.all([1, 2, 3].map(() => startApiProcess({ DATABASE_URL })));
    for (const { url } of servers) expect((await fetch(`${url}/api/v1/health`)).status).toBe(200);
    const journal = await queryOnce(env.DATABASE_URL, 'TABLE drizzle.__drizzle_migrations');
    expect(journal).toHaveLength(readMigrations().length);
    const links = await Promise.all(servers.map((server) => server.prints(/setup\?token=(\S+)\n/)));
    expect(new Set(links.map(([, token]) => token)).size).toBe(1);
  },
);

test('a migration that fails leaves the database as it was', async () => {
  const env = await newInstallation('postgres');
  const broken = nextRelease('CREATE TABLE half_done (); SELECT 1 / 0');
  await expect(upgrade(env, broken)).rejects.toThrow('division by zero');
  expect(
    await queryOnce(env.DATABASE_URL, "SELECT FROM pg_tables WHERE schemaname = 'public'"),
  ).toEqual([]);
});

test('an older server refuses a newer Postgres database', async () => {
  const env = await newInstallation('postgres');
  await upgrade(env);
  const { code, output } = await kickstand([], env);
  expect(code).toBe(1);
  expect(output).toContain('The database comes from a newer release');
});

test('the embedded database is copied before a migration, and the older release opens that copy', async () => {
  const env = await newInstallation('embedded');
  const rider = await withDatabase(env, ({ make }) => make.rider());
  await upgrade(env, nextRelease("UPDATE user_profiles SET name = 'Spoilt'"));
  expect((await kickstand([], env)).output).toContain('The database comes from a newer release');

  rmSync(join(env.DATA_DIR, 'database'), { recursive: true });
  const copy = `database-before-migration-${readMigrations().length}`;
  renameSync(join(env.DATA_DIR, copy), join(env.DATA_DIR, 'database'));
  await withDatabase(env, async ({ database }) => {
    expect(await database.db.select({ name: users.name }).from(users)).toEqual([
      { name: rider.name },
    ]);
    expect(await appliedMigrations(database.db)).toHaveLength(readMigrations().length);
  });
});

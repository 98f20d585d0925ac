import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { execute } from '../db/execute';
import { migrate, readMigrations } from '../db/migrate';
import { createTestDatabase } from '../testing/database';
import { openBackup } from './read';
import { restoreBackup } from './restore';
import { writeBackup } from './write';

const migration = (hash, sql) => ({ hash, sql: [sql], folderMillis: 0, bps: true });

// A release with every kind of column and link that a later table might bring.
const release = [
  ...readMigrations(),
  migration(
    'parts',
    `CREATE TABLE parts (
       id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY, gone int, fits bigint REFERENCES parts,
       "Label" text, shouted text GENERATED ALWAYS AS (upper("Label")) STORED,
       extra jsonb, tags text[], photo bytea, price numeric, seen timestamptz);
     ALTER TABLE parts DROP COLUMN gone`,
  ),
];

let database;
let drop;
let folder;
let file;
const parts = async () =>
  (await execute(database.db, 'SELECT parts::text FROM parts ORDER BY id')).rows;
const restore = async (migrations = release) =>
  restoreBackup(database, await openBackup(file), migrations);

beforeEach(async () => {
  ({ database, drop } = await createTestDatabase());
  folder = mkdtempSync(join(tmpdir(), 'kickstand-backup-'));
  file = join(folder, 'test.backup');
  await migrate(database, release);
  await execute(
    database.db,
    `INSERT INTO parts (fits, "Label", extra, tags, photo, price, seen) VALUES
       (2, $1, 'null', '{NULL,"NULL","a,b"}', '\\x00ff', 12345678901234567890.10, '2027-03-28 01:30:00.123456Z'),
       (NULL, '', NULL, '{}', NULL, NULL, NULL)`,
    ['"João" 🏍️ (a,b) \\n \r\n\t\u2028 \u2029 \'; --'],
  );
  await execute(database.db, 'INSERT INTO parts (fits) SELECT 4100 FROM generate_series(3, 4100)');
  await writeBackup(database, file);
});

afterEach(async () => {
  await drop();
  rmSync(folder, { recursive: true });
});

test('any table comes back exactly, with its sequence and its foreign keys', async () => {
  const before = await parts();
  await execute(database.db, 'TRUNCATE parts RESTART IDENTITY');
  expect(await restore()).toBe(4100);
  expect(await parts()).toEqual(before);
  const added = await execute(database.db, 'INSERT INTO parts DEFAULT VALUES RETURNING id');
  expect(added.rows).toEqual([{ id: '4101' }]);
  await expect(execute(database.db, 'UPDATE parts SET fits = 0')).rejects.toThrow('foreign key');
});

test("an older release's backup is migrated as it is restored", async () => {
  await restore([...release, migration('later', 'ALTER TABLE parts RENAME TO spares')]);
  expect((await execute(database.db, 'TABLE spares')).rowCount).toBe(4100);
});

test("a newer release's backup is refused", async () => {
  await expect(restore(readMigrations())).rejects.toThrow('The backup comes from a newer release');
});

test('a damaged file is refused and changes nothing', async () => {
  await execute(database.db, `UPDATE parts SET "Label" = 'changed since' WHERE id = 1`);
  const before = await parts();
  const whole = readFileSync(file);
  const damages = [
    Buffer.alloc(0),
    Buffer.from('name,plate\n'),
    whole.subarray(0, -200),
    whole.subarray(0, -4),
    whole.with(-6, whole.at(-6) ^ 1),
    gzipSync(String(gunzipSync(whole)).split('{"sequences"')[0]),
  ];
  for (const damaged of damages) {
    writeFileSync(file, damaged);
    await expect(restore()).rejects.toThrow('is not a Kickstand backup, or is damaged');
  }
  expect(await parts()).toEqual(before);
});

test("a restore that would drop someone else's objects is refused", async () => {
  const strangers = [
    ['public.invoices', 'CREATE TABLE invoices ()', 'DROP TABLE invoices'],
    [
      'erp.orders.role',
      'CREATE SCHEMA erp; CREATE TABLE erp.orders (role public.role)',
      'DROP SCHEMA erp CASCADE',
    ],
    ['drizzle.', "UPDATE drizzle.__drizzle_migrations SET hash = 'another product'", 'TABLE parts'],
  ];
  for (const [name, add, useAfterwards] of strangers) {
    await execute(database.db, add);
    await expect(restore()).rejects.toThrow(`Restoring would drop ${name}`);
    await execute(database.db, useAfterwards);
  }
});

test('an interrupted backup leaves no file', async () => {
  const writing = writeBackup(database, join(folder, 'cut.backup'), AbortSignal.abort());
  await expect(writing).rejects.toThrow('aborted');
  expect(readdirSync(folder)).toEqual(['test.backup']);
});

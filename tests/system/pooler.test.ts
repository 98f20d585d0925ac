import { expect, test, vi } from 'vitest';
import { execute } from '../../apps/api/src/db/execute';
import { connectPostgres } from '../../apps/api/src/db/postgres';
import { onCleanUp } from '../support/cleanup';
import { freshDatabase } from '../support/databases';
import { startPgBouncer } from '../support/pgbouncer';

async function throughPgBouncer(settingsFor = () => ({})) {
  const direct = await freshDatabase();
  const database = await connectPostgres(await startPgBouncer(direct), settingsFor(direct));
  onCleanUp(() => database.close());
  return database;
}

test('behind a pooler, reads keep their time limit', async () => {
  const database = await throughPgBouncer();
  const { rows } = await execute(database.db, 'SHOW statement_timeout');
  expect(rows).toEqual([{ statement_timeout: '10s' }]);
});

test('behind a pooler, named statements work on whichever session is handed out', async () => {
  const { db } = await throughPgBouncer();
  const numbers = Array.from({ length: 60 }, (_, index) => index);
  const answers = await Promise.all(
    numbers.map((n) =>
      db.$client.query({ name: 'share', text: 'SELECT $1::int AS n, 1 / ($1 % 10)' }, [n]).then(
        ({ rows }) => rows[0].n,
        (error) => error.message,
      ),
    ),
  );
  expect(answers).toEqual(numbers.map((n) => (n % 10 ? n : 'division by zero')));
});

test('behind a pooler, listening says that it is off', async () => {
  const onState = vi.fn();
  await (await throughPgBouncer()).listen('parts', vi.fn(), onState);
  expect(onState.mock.calls).toEqual([[false]]);
});

test('DATABASE_LISTEN_URL hears what is sent through the pooler', async () => {
  const database = await throughPgBouncer((direct) => ({ databaseListenUrl: direct }));
  const heard = vi.fn();
  onCleanUp(await database.listen('parts', heard, vi.fn()));
  await execute(database.db, "NOTIFY parts, 'arrived'");
  await expect.poll(() => heard.mock.calls).toEqual([['arrived']]);
});

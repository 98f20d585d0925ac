import { eq, sql } from 'drizzle-orm';
import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { queryOnce } from '../testing/cluster';
import { createTestDatabase, onEmbedded } from '../testing/database';
import { isUnavailable, violatedConstraint } from './errors';
import { execute } from './execute';
import { prepared } from './prepared';

const parts = pgTable('parts', { id: integer().primaryKey(), partName: text() });
const partById = prepared((db) =>
  db
    .select()
    .from(parts)
    .where(eq(parts.id, sql.placeholder('id')))
    .prepare('part_by_id'),
);

let database;
let url;
let drop;
const partIds = async () => (await database.db.select().from(parts)).map((part) => part.id);
const failureOf = (promise) => promise.then(expect.unreachable, (error) => error);

beforeEach(async () => {
  ({ database, url, drop } = await createTestDatabase());
  await execute(database.db, 'CREATE TABLE parts (id int PRIMARY KEY, part_name text)');
});
afterEach(() => drop());

test('a transaction commits, then runs its follow-up tasks', async () => {
  const task = vi.fn();
  const result = await database.transaction(async (tx) => {
    tx.afterCommit(task);
    await tx.insert(parts).values({ id: 1, partName: 'chain' });
    expect(task).not.toHaveBeenCalled();
    return partById(tx).execute({ id: 1 });
  });
  expect(result).toEqual([{ id: 1, partName: 'chain' }]);
  expect(task).toHaveBeenCalledOnce();
  expect(await partById(database.db).execute({ id: 1 })).toEqual(result);
});

test('a refused write rolls everything back and names its constraint', async () => {
  const task = vi.fn();
  const error = await failureOf(
    database.transaction(async (tx) => {
      tx.afterCommit(task);
      await Promise.all([1, 1, 2].map((id) => tx.insert(parts).values({ id })));
    }),
  );
  expect(violatedConstraint(error)).toBe('parts_pkey');
  expect(isUnavailable(error)).toBe(false);
  expect(task).not.toHaveBeenCalled();
  expect(await partIds()).toEqual([]);
});

test('a transaction that swallowed a failed statement does not pass for committed', async () => {
  const swallowing = database.transaction(async (tx) => {
    await tx.insert(parts).values({ id: 1 });
    await execute(tx, 'SELECT 1 / $1', [0]).catch(() => {});
  });
  await expect(swallowing).rejects.toThrow('rolled the transaction back');
});

test('a transaction never commits once its signal has aborted', async () => {
  const deadline = new AbortController();
  const late = database.transaction(async (tx) => {
    await tx.insert(parts).values({ id: 1 });
    deadline.abort();
  }, deadline.signal);
  expect(isUnavailable(await failureOf(late))).toBe(true);
  expect(await partIds()).toEqual([]);
});

test('a handle kept past its transaction is refused', async () => {
  const kept = await database.transaction(async (tx) => tx);
  await expect(execute(kept, 'SELECT')).rejects.toThrow('already ended');
});

test('a failed statement or script leaves the connection fit for the next caller', async () => {
  await failureOf(
    execute(database.db, 'BEGIN; INSERT INTO parts VALUES (1); SELECT 1 / 0; COMMIT'),
  );
  await failureOf(execute(database.db, 'SELEKT $1', [1]));
  await failureOf(partById(database.db).execute({ id: 'not a number' }));
  expect(await partById(database.db).execute({ id: 1 })).toEqual([]);
});

test('a notification is heard only if its transaction commits', async () => {
  const heard = [];
  const stop = await database.listen('Parts', (payload) => heard.push(payload), vi.fn());
  const notify = (tx, payload) => execute(tx, "SELECT pg_notify('Parts', $1)", [payload]);
  await failureOf(database.transaction((tx) => notify(tx, 'undone').then(() => Promise.reject())));
  await database.transaction((tx) => notify(tx, 'done'));
  await expect.poll(() => heard).toEqual(['done']);
  await stop();
});

describe.skipIf(onEmbedded)('on a Postgres server', () => {
  const cutConnections = () =>
    queryOnce(
      url,
      `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
       WHERE datname = current_database() AND application_name = 'kickstand'`,
    );

  test('a connection lost in mid-transaction is a passing failure', async () => {
    const interrupted = database.transaction(async (tx) => {
      await tx.insert(parts).values({ id: 1 });
      await cutConnections();
      await tx.insert(parts).values({ id: 2 });
    });
    expect(isUnavailable(await failureOf(interrupted))).toBe(true);
    expect(await partIds()).toEqual([]);
  });

  test('reads and transactions have a time limit, and maintenance has none', async () => {
    const limit = async (db) => (await execute(db, 'SHOW statement_timeout')).rows[0];
    expect(await limit(database.db)).toEqual({ statement_timeout: '10s' });
    expect(await database.transaction(limit)).toEqual({ statement_timeout: '10s' });
    expect(await database.longTransaction(limit)).toEqual({ statement_timeout: '0' });
  });

  test('listening resumes after its connection is cut', async () => {
    const [heard, states] = [[], []];
    const stop = await database.listen(
      'parts',
      (payload) => heard.push(payload),
      (state) => states.push(state),
    );
    await cutConnections();
    await expect.poll(() => states, { timeout: 20_000 }).toEqual([true, false, true]);
    await execute(database.db, "NOTIFY parts, 'back'");
    await expect.poll(() => heard).toEqual(['back']);
    await stop();
  });
});

import { createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import type { Database, Tx } from '../db/database';
import { execute } from '../db/execute';
import { appliedMigrations } from '../db/migrate';
import { OperatorError } from '../operator-error';
import { listTables } from './catalogue';
import type { Entry, Header, Sequence } from './format';

const BATCH_ROWS = 2_000;

async function* batchesOf(tx: Tx, table: string): AsyncGenerator<Entry> {
  await execute(tx, `DECLARE batches CURSOR FOR SELECT (t.*)::text AS row FROM ${table} t`);
  for (;;) {
    const { rows } = await execute<{ row: string }>(tx, `FETCH ${BATCH_ROWS} FROM batches`);
    if (rows.length === 0) break;
    yield { table, rows: rows.map(({ row }) => row) };
  }
  await execute(tx, 'CLOSE batches');
}

async function* contentsOf(tx: Tx): AsyncGenerator<Header | Entry> {
  // One snapshot for all tables, and dates in a form that no server's settings can misread.
  await execute(
    tx,
    `SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY;
     SET LOCAL DateStyle = ISO; SET LOCAL IntervalStyle = postgres`,
  );
  const migrations = await appliedMigrations(tx);
  if (migrations.length === 0) throw new OperatorError('The database holds no Kickstand data.');
  yield { kickstandBackup: 1, migrations };
  for (const { name } of await listTables(tx)) yield* batchesOf(tx, name);
  const { rows: sequences } = await execute<Sequence>(
    tx,
    `SELECT format('public.%I', sequencename) AS name, last_value AS value
     FROM pg_sequences WHERE schemaname = 'public' AND last_value IS NOT NULL`,
  );
  yield { sequences };
}

/** Streams every table into `file`, which appears only once it is whole. Returns the row count. */
export async function writeBackup(
  database: Database,
  file: string,
  signal?: AbortSignal,
): Promise<number> {
  let rowCount = 0;
  async function* lines(tx: Tx): AsyncGenerator<string> {
    for await (const entry of contentsOf(tx)) {
      if ('rows' in entry) rowCount += entry.rows.length;
      yield `${JSON.stringify(entry)}\n`;
    }
  }

  const draft = `${file}.${process.pid}.partial`;
  try {
    await database.longTransaction((tx) =>
      pipeline(lines(tx), createGzip(), createWriteStream(draft, { mode: 0o600, flush: true }), {
        signal,
      }),
    );
    await rename(draft, file);
    return rowCount;
  } finally {
    await rm(draft, { force: true });
  }
}

import type { Database, Db, Tx } from '../db/database';
import { execute } from '../db/execute';
import { applyMigrations, lockSchema, pendingMigrations, readMigrations } from '../db/migrate';
import { dropProductSchemas } from '../db/schemas';
import { OperatorError } from '../operator-error';
import { listTables, withoutForeignKeys } from './catalogue';
import { findForeignObject } from './foreign-objects';
import type { Entry } from './format';
import type { Backup } from './read';

// A server fills these merely by starting.
const HOUSEKEEPING = ['public.secrets', 'public.due_sweep'];

export async function holdsData(db: Db): Promise<boolean> {
  for (const { name } of await listTables(db)) {
    if (HOUSEKEEPING.includes(name)) continue;
    if ((await execute(db, `SELECT FROM ${name} LIMIT 1`)).rowCount > 0) return true;
  }
  return false;
}

async function load(tx: Tx, entries: AsyncIterable<Entry>): Promise<number> {
  const tables = await listTables(tx);
  let rowCount = 0;
  for await (const entry of entries) {
    if ('sequences' in entry) {
      for (const { name, value } of entry.sequences) {
        await execute(tx, 'SELECT setval($1, $2)', [name, value]);
      }
      continue;
    }
    const table = tables.find(({ name }) => name === entry.table);
    if (!table)
      throw new OperatorError(`The backup has a table, ${entry.table}, that Kickstand lacks.`);
    await execute(
      tx,
      `INSERT INTO ${table.name} (${table.columns}) OVERRIDING SYSTEM VALUE
       SELECT ${table.columns} FROM unnest($1::${table.name}[])`,
      [entry.rows],
    );
    rowCount += entry.rows.length;
  }
  return rowCount;
}

/**
 * Replaces the database's contents in one transaction, so a failure changes nothing. The rows go
 * into the tables of the release that wrote them, and are then migrated. Returns the row count.
 */
export async function restoreBackup(
  database: Database,
  { header, entries }: Backup,
  migrations = readMigrations(),
): Promise<number> {
  const later = pendingMigrations(migrations, header.migrations, 'The backup');
  return database.longTransaction(async (tx) => {
    await lockSchema(tx);
    const foreign = await findForeignObject(tx, migrations);
    if (foreign) {
      throw new OperatorError(
        `Restoring would drop ${foreign}, which is not Kickstand's. Restore into a database of its own.`,
      );
    }
    await dropProductSchemas(tx);
    await applyMigrations(tx, migrations.slice(0, header.migrations.length));
    const rowCount = await withoutForeignKeys(tx, () => load(tx, entries));
    await applyMigrations(tx, later);
    for (const { name } of await listTables(tx)) await execute(tx, `ANALYZE ${name}`);
    return rowCount;
  });
}

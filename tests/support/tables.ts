import type { Database } from '../../apps/api/src/db/database';
import { execute } from '../../apps/api/src/db/execute';

/** Every row of every table, read in a way that shares nothing with the backup's code. */
export function allRows(database: Database): Promise<Record<string, string[]>> {
  return database.transaction(async (tx) => {
    await execute(tx, "SET LOCAL TimeZone = 'UTC'");
    const tables = await execute(tx, "SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
    const contents: Record<string, string[]> = {};
    for (const { tablename } of tables.rows) {
      const { rows } = await execute(tx, `SELECT to_jsonb(t.*)::text AS row FROM "${tablename}" t`);
      contents[tablename] = rows.map(({ row }) => row).sort();
    }
    return contents;
  });
}

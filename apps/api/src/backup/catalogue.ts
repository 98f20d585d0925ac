import type { Db } from '../db/database';
import { execute } from '../db/execute';

/** Names are quoted, ready to go into SQL. */
export interface Table {
  name: string;
  /** Those that can be inserted into, comma-separated. */
  columns: string;
}

/** The product's tables. The job queue's schema is left out: its jobs are rebuilt from these. */
export async function listTables(db: Db): Promise<Table[]> {
  const { rows } = await execute<Table>(
    db,
    `SELECT format('public.%I', relname) AS name,
            string_agg(quote_ident(attname), ', ' ORDER BY attnum) AS columns
     FROM pg_class JOIN pg_attribute ON attrelid = pg_class.oid
     WHERE relnamespace = to_regnamespace('public') AND relkind = 'r'
       AND attnum > 0 AND NOT attisdropped AND attgenerated = ''
     GROUP BY relname ORDER BY relname`,
  );
  return rows;
}

/** Runs `work` with the foreign keys lifted, and checks them all once it is done. */
export async function withoutForeignKeys<T>(db: Db, work: () => Promise<T>): Promise<T> {
  const { rows: keys } = await execute<{ lift: string; restore: string }>(
    db,
    `SELECT format('ALTER TABLE %s DROP CONSTRAINT %I', conrelid::regclass, conname) AS lift,
            format('ALTER TABLE %s ADD CONSTRAINT %I %s',
                   conrelid::regclass, conname, pg_get_constraintdef(oid)) AS restore
     FROM pg_constraint WHERE contype = 'f' AND connamespace = to_regnamespace('public')`,
  );
  for (const key of keys) await execute(db, key.lift);
  const result = await work();
  for (const key of keys) await execute(db, key.restore);
  return result;
}

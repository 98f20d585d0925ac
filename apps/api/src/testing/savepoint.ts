import type { Db } from '../db/database';
import { execute } from '../db/execute';

export interface Difference {
  readonly changedTables: string[];
  /** The rows that were altered or deleted, as they had been, in JSON. */
  readonly lostRows: string[];
}

/** The database as it was at one moment. */
export interface Savepoint {
  /** Puts every row back, and tells what had changed. */
  rewind(): Promise<Difference>;
}

interface Table {
  readonly name: string;
  /** Those that can be inserted into, comma-separated. */
  readonly columns: string;
  readonly rows: string[];
}

async function tableReader(db: Db): Promise<() => Promise<Table[]>> {
  const { rows } = await execute(
    db,
    `SELECT format(
       'SELECT %1$L AS name, %2$L AS columns,
          to_json(array(SELECT to_json(t.*)::text FROM %1$s t ORDER BY 1)) AS rows',
       attrelid::regclass, string_agg(quote_ident(attname), ', ')) AS query
     FROM pg_tables JOIN pg_attribute ON attrelid = format('%I.%I', schemaname, tablename)::regclass
     WHERE (schemaname = 'public' OR (schemaname, tablename) = ('pgboss', 'job'))
       AND attnum > 0 AND NOT attisdropped AND attgenerated = ''
     GROUP BY attrelid`,
  );
  const text = `${rows.map(({ query }) => query).join(' UNION ALL ')} ORDER BY name`;
  return async () => (await db.$client.query({ name: 'every_row', text })).rows;
}

async function refill(db: Db, tables: Table[]): Promise<void> {
  const steps = tables.map(
    ({ name, columns, rows }) => `DELETE FROM ${name}; INSERT INTO ${name} (${columns})
      SELECT ${columns} FROM json_populate_recordset(NULL::${name}, $rows$[${rows}]$rows$);`,
  );
  // As a replica, Postgres checks no foreign keys, so the order does not matter.
  await execute(
    db,
    `BEGIN; SET LOCAL session_replication_role = replica; ${steps.join('')} COMMIT`,
  );
}

export async function takeSavepoint(db: Db): Promise<Savepoint> {
  const read = await tableReader(db);
  const saved = await read();
  return {
    async rewind() {
      const present = new Map((await read()).map(({ name, rows }) => [name, rows]));
      const changed = saved.filter(({ name, rows }) => `${present.get(name)}` !== `${rows}`);
      if (changed.length > 0) await refill(db, changed);
      return {
        changedTables: changed.map(({ name }) => name),
        lostRows: changed.flatMap(({ name, rows }) =>
          rows.filter((row) => !present.get(name)?.includes(row)),
        ),
      };
    },
  };
}

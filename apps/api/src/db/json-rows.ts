import { type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';

/**
 * Child rows as one column of their parent's query: one round trip and one snapshot.
 * `source` is the rest of the subquery, from its table to its `order by`.
 */
export function jsonRows<Fields extends Record<string, PgColumn>>(
  fields: Fields,
  source: SQL,
): SQL<SelectResultFields<Fields>[]> {
  const columns = Object.entries(fields);
  const row = sql.join(Object.values(fields), sql`, `);
  const decode = (values: unknown[]): unknown =>
    Object.fromEntries(
      columns.map(([name, column], index) => {
        const value = values[index];
        return [name, value === null ? null : column.mapFromDriverValue(value)];
      }),
    );
  return sql`to_json(array(select json_build_array(${row}) from ${source}))`.mapWith(
    (rows: unknown[][]) => rows.map(decode) as SelectResultFields<Fields>[],
  );
}

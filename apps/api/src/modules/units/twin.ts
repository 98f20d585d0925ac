import { isDeepStrictEqual } from 'node:util';
import { eq, sql } from 'drizzle-orm';
import type { Tx } from '../../db/database';
import type { serviceTypes, units } from '../../db/schema/units';

/**
 * The row that already has all these values: a retry after a lost reply must not add a second one,
 * which could never be deleted. Other additions wait until the transaction ends.
 */
export async function lockAndFindTwin<Table extends typeof units | typeof serviceTypes>(
  tx: Tx,
  table: Table,
  values: Table['$inferInsert'],
): Promise<Table['$inferSelect'] | undefined> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext('kickstand catalogue'))`);
  const namesakes = await tx
    .select()
    .from(table as typeof units | typeof serviceTypes)
    .where(eq(table.name, values.name));
  // As Postgres would store them, with nothing undefined.
  const wanted = { active: true, ...JSON.parse(JSON.stringify(values)) };
  return namesakes.find((row) => isDeepStrictEqual({ ...row, ...wanted }, row));
}

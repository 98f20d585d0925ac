import { and, eq, ne, sql } from 'drizzle-orm';
import type { Db, Tx } from '../../db/database';
import { isOnTeam, type UserRow, users } from '../../db/schema/accounts';
import { Problem } from '../../http/problem';

/** Whatever may make the first administrator or remove the last takes this before any row lock. */
export async function lockAdministrators(tx: Tx): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext('kickstand administrators'))`);
}

export async function hasAdministrator(db: Db, besidesId?: string): Promise<boolean> {
  const isOther = besidesId === undefined ? undefined : ne(users.id, besidesId);
  const admins = await db
    .select({ id: users.id })
    .from(users)
    .where(and(isOnTeam(users.role), eq(users.role, 'admin'), isOther))
    .limit(1);
  return admins.length > 0;
}

export async function refuseIfLastAdministrator(tx: Tx, user: UserRow): Promise<void> {
  if (user.role !== 'admin' || (await hasAdministrator(tx, user.id))) return;
  throw new Problem(409, 'last_admin');
}

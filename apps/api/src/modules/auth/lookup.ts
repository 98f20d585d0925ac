import { and, eq, gt, sql } from 'drizzle-orm';
import type { Tx } from '../../db/database';
import { prepared } from '../../db/prepared';
import { signUps, type UserRow, users } from '../../db/schema/accounts';
import type { Context, PublicContext } from '../../http/context';
import { found } from '../../http/problem';

const userById = prepared((db) =>
  db
    .select()
    .from(users)
    .where(eq(users.id, sql.placeholder('id')))
    .prepare('user_by_id'),
);

export async function signedInUser({ db, actor }: Context): Promise<UserRow> {
  return found((await userById(db).execute({ id: actor.id }))[0]);
}

export async function userWith({ db }: PublicContext, email: string): Promise<UserRow | undefined> {
  return (await db.select().from(users).where(eq(users.email, email)))[0];
}

export async function signUpWith(
  { db, now }: PublicContext,
  email: string,
): Promise<typeof signUps.$inferSelect | undefined> {
  const isWaiting = and(eq(signUps.email, email), gt(signUps.expiresAt, now));
  return (await db.select().from(signUps).where(isWaiting))[0];
}

/** Waits for the user's bookings under way, and holds back new ones. It comes before other locks. */
export async function lockUser(tx: Tx, id: string): Promise<UserRow | undefined> {
  return (await tx.select().from(users).where(eq(users.id, id)).for('no key update'))[0];
}

import { randomBytes } from 'node:crypto';
import { hash } from '@node-rs/argon2';
import { and, eq, isNotNull } from 'drizzle-orm';
import type { Database, Db } from '../db/database';
import { sessions, users } from '../db/schema/accounts';
import { endStreams } from '../modules/live/publish';
import { OperatorError } from '../operator-error';

async function noSuchAccount(db: Db): Promise<OperatorError> {
  const admins = await db.select({ email: users.email }).from(users).where(eq(users.role, 'admin'));
  const known = admins.map(({ email }) => email).join(', ') || 'none yet';
  return new OperatorError(`No verified account has that address. Administrators: ${known}.`);
}

/** Makes an account an administrator and signs it out everywhere. Returns its new password. */
export async function resetAsAdmin(database: Database, email: string): Promise<string> {
  const password = randomBytes(12).toString('hex');
  const passwordHash = await hash(password);
  await database.transaction(async (tx) => {
    const [user] = await tx
      .update(users)
      .set({ role: 'admin', unitId: null, passwordHash })
      .where(and(eq(users.email, email.trim().toLowerCase()), isNotNull(users.verifiedAt)))
      .returning({ id: users.id });
    if (!user) throw await noSuchAccount(tx);
    await tx.delete(sessions).where(eq(sessions.userId, user.id));
    await endStreams(tx, { userId: user.id });
  });
  return password;
}

import { randomBytes } from 'node:crypto';
import { emailField } from '@kickstand/domain';
import { eq } from 'drizzle-orm';
import * as v from 'valibot';
import type { Database, Db } from '../db/database';
import { users } from '../db/schema/accounts';
import { recordAudit } from '../modules/audit/record';
import { hashSecret } from '../modules/auth/hashing';
import { replacePassword } from '../modules/auth/password';
import { OperatorError } from '../operator-error';

async function noSuchAccount(db: Db): Promise<OperatorError> {
  const admins = await db.select({ email: users.email }).from(users).where(eq(users.role, 'admin'));
  const known = admins.map(({ email }) => email).join(', ') || 'none yet';
  return new OperatorError(`No verified account has that address. Administrators: ${known}.`);
}

/** Makes an account an administrator and signs it out everywhere. Returns its new password. */
export async function resetAsAdmin(
  database: Database,
  typedEmail: string,
  now: Date,
): Promise<string> {
  const email = v.parse(v.fallback(emailField, ''), typedEmail);
  const password = randomBytes(12).toString('hex');
  const passwordHash = await hashSecret(password);
  await database.transaction(async (tx) => {
    const user = await replacePassword(tx, email, passwordHash);
    if (!user) throw await noSuchAccount(tx);
    const before = { role: user.role, unitId: user.unitId };
    const after = { role: 'admin', unitId: null } as const;
    await tx.update(users).set(after).where(eq(users.id, user.id));
    // Equal values would leave no entry, and an administrator's new password deserves one.
    const change = user.role === 'admin' ? {} : { before, after };
    await recordAudit({ now }, tx, {
      action: 'admin_recovered',
      subject: { userId: user.id },
      ...change,
    });
  });
  return password;
}

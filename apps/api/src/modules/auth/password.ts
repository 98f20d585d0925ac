import { eq, ne } from 'drizzle-orm';
import type { Tx } from '../../db/database';
import { sessions, signUps, type UserRow, users } from '../../db/schema/accounts';
import type { Handler } from '../../http/context';
import { fieldProblem, type Problem } from '../../http/problem';
import { checkCode, codeExpired, issueCode, useUpCode } from './codes';
import { matchesHash } from './hashing';
import { forgivePasswordTries, limitPasswordTries } from './limits';
import { lockUser, signedInUser, userWith } from './lookup';
import { mailLater } from './mail';
import { hashNewPassword } from './new-password';
import { endSessions, signInAs } from './sessions';

/** Also ends every sign-in but `keptSessionId`, and lifts the limit on wrong passwords. */
export async function replacePassword(
  tx: Tx,
  email: string,
  passwordHash: string,
  keptSessionId?: string,
): Promise<UserRow | undefined> {
  const [user] = await tx
    .update(users)
    .set({ passwordHash })
    .where(eq(users.email, email))
    .returning();
  if (!user) return undefined;
  const others = keptSessionId ? [ne(sessions.id, keptSessionId)] : [];
  await endSessions(tx, eq(sessions.userId, user.id), ...others);
  await tx.delete(signUps).where(eq(signUps.email, email));
  await forgivePasswordTries(tx, email);
  return user;
}

export const forgotPassword: Handler<'forgotPassword'> = async (ctx, { body: { email } }) => {
  const code = await issueCode(ctx, email, 'reset');
  const user = await userWith(ctx, email);
  if (user) mailLater(ctx, user, 'reset', code);
};

export const resetPassword: Handler<'resetPassword'> = async (ctx, { body }) => {
  // First, so that a refused password does not cost one of the code's tries.
  const passwordHash = await hashNewPassword(body.password);
  const code = await checkCode(ctx, body, 'reset');
  return signInAs(ctx, async (tx) => {
    const user = await replacePassword(tx, body.email, passwordHash);
    if (!user) throw codeExpired();
    await useUpCode(tx, code);
    return user;
  });
};

/** A field's problem and not a 401, which would tell the app that its sign-in has ended. */
function notCurrentPassword(): Problem {
  return fieldProblem('currentPassword', { code: 'password_wrong' });
}

export const changePassword: Handler<'changePassword'> = async (ctx, { body }) => {
  const { id, sessionId } = ctx.actor;
  const user = await signedInUser(ctx);
  const passwordHash = await hashNewPassword(body.newPassword, 'newPassword');
  await limitPasswordTries(ctx, user.email);
  if (!(await matchesHash(body.currentPassword, user.passwordHash))) throw notCurrentPassword();
  await ctx.transaction(async (tx) => {
    if ((await lockUser(tx, id))?.passwordHash !== user.passwordHash) throw notCurrentPassword();
    await replacePassword(tx, user.email, passwordHash, sessionId);
  });
};

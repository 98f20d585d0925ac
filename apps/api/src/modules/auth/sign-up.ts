import { DAY } from '@kickstand/domain';
import { eq } from 'drizzle-orm';
import { signUps, users } from '../../db/schema/accounts';
import type { Handler, PublicContext } from '../../http/context';
import { localeOf } from './client';
import { checkCode, codeExpired, issueCode, useUpCode } from './codes';
import { matchesHash } from './hashing';
import { forgivePasswordTries } from './limits';
import { signUpWith, userWith } from './lookup';
import { mailLater } from './mail';
import { hashNewPassword } from './new-password';
import { signInAs } from './sessions';
import { wrongCredentials } from './sign-in';

const SIGN_UP_LIFETIME = 7 * DAY;

/** Only the mailbox's owner learns that the address is taken, and they get no code. */
async function mailSignUpCode(ctx: PublicContext, email: string, code: string): Promise<void> {
  const [user, waiting] = await Promise.all([userWith(ctx, email), signUpWith(ctx, email)]);
  if (!waiting) return;
  if (user) mailLater(ctx, user, 'taken');
  else mailLater(ctx, waiting, 'verify', code);
}

export const signUp: Handler<'signUp'> = async (ctx, { body: { name, email, password } }) => {
  const passwordHash = await hashNewPassword(password);
  const code = await issueCode(ctx, email, 'verify');
  const expiresAt = new Date(+ctx.now + SIGN_UP_LIFETIME);
  const details = { name, passwordHash, locale: localeOf(ctx.request), expiresAt };
  await ctx.transaction((tx) =>
    tx
      .insert(signUps)
      .values({ email, ...details })
      .onConflictDoUpdate({ target: signUps.email, set: details }),
  );
  await mailSignUpCode(ctx, email, code);
};

export const resendCode: Handler<'resendCode'> = async (ctx, { body: { email } }) =>
  mailSignUpCode(ctx, email, await issueCode(ctx, email, 'verify'));

/** The code proves the mailbox, and the password that this sign-up is that person's own. */
export const verifyEmail: Handler<'verifyEmail'> = async (ctx, { body }) => {
  const code = await checkCode(ctx, body, 'verify');
  const waiting = await signUpWith(ctx, body.email);
  if (!waiting) throw codeExpired();
  const { email, name, passwordHash, locale } = waiting;
  if (!(await matchesHash(body.password, passwordHash))) throw wrongCredentials();

  return signInAs(ctx, async (tx) => {
    await useUpCode(tx, code);
    const [user] = await tx
      .insert(users)
      .values({ email, name, passwordHash, locale, createdAt: ctx.now })
      .onConflictDoNothing()
      .returning();
    if (!user) throw codeExpired();
    await tx.delete(signUps).where(eq(signUps.email, email));
    await forgivePasswordTries(tx, email);
    return user;
  });
};

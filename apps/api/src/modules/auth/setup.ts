import { eq } from 'drizzle-orm';
import { only } from '../../db/rows';
import { secrets, sessions, users } from '../../db/schema/accounts';
import type { Handler } from '../../http/context';
import { Problem } from '../../http/problem';
import type { Services } from '../../services';
import { recordAudit } from '../audit/record';
import { hasAdministrator, lockAdministrators } from './administrators';
import { localeOf } from './client';
import { limitNetwork } from './limits';
import { hashNewPassword } from './new-password';
import { isSameSecret, sharedSecret } from './secrets';
import { endSessions, signInAs } from './sessions';

const SECRET_NAME = 'setup';

/** The token of the link that makes the first administrator, for as long as there is none. */
export async function pendingSetupToken({
  database,
  settings,
}: Pick<Services, 'database' | 'settings'>): Promise<string | undefined> {
  if (await hasAdministrator(database.db)) return undefined;
  return settings.setupToken ?? sharedSecret(database.db, SECRET_NAME);
}

export const setup: Handler<'setup'> = async (ctx, { body: { token, name, email, password } }) => {
  await limitNetwork(ctx);
  const expected = await pendingSetupToken(ctx);
  if (expected === undefined) throw new Problem(409, 'already_set_up');
  if (!isSameSecret(token, expected)) throw new Problem(403, 'setup_token_wrong');
  const passwordHash = await hashNewPassword(password);
  const admin = { name, passwordHash, role: 'admin', unitId: null } as const;

  return signInAs(ctx, async (tx) => {
    await lockAdministrators(tx);
    if (await hasAdministrator(tx)) throw new Problem(409, 'already_set_up');
    // The operator may have signed up as a rider before finding the link.
    const user = only(
      await tx
        .insert(users)
        .values({ ...admin, email, locale: localeOf(ctx.request), createdAt: ctx.now })
        .onConflictDoUpdate({ target: users.email, set: admin })
        .returning(),
    );
    await endSessions(tx, eq(sessions.userId, user.id));
    await tx.delete(secrets).where(eq(secrets.name, SECRET_NAME));
    await recordAudit({ now: ctx.now, actor: user }, tx, {
      action: 'admin_set_up',
      subject: { userId: user.id },
    });
    return user;
  });
};

import { eq } from 'drizzle-orm';
import type { Tx } from '../../db/database';
import { type SessionRow, sessions, users } from '../../db/schema/accounts';
import type { Handler } from '../../http/context';
import { Problem } from '../../http/problem';
import { authenticate } from './authenticate';
import { familyDigestOf, tokenAfter } from './refresh-token';
import { digestOf, randomSecret } from './secrets';
import { endSessions, type Grant, tokensFor, usedNow } from './sessions';
import { receivedToken, withdrawToken } from './transport';

/** The present token gets a new key. The one before it, whose reply was lost, gets the same again. */
function rotationKeyFor(session: SessionRow, token: string): string | undefined {
  const { tokenDigest, rotationKey } = session;
  if (digestOf(token) === tokenDigest) return randomSecret();
  if (rotationKey && digestOf(tokenAfter(token, rotationKey)) === tokenDigest) return rotationKey;
  return undefined;
}

/** Returns no grant rather than throwing, since the end of a sign-in must commit. */
async function rotate(tx: Tx, token: string, now: Date): Promise<Grant | undefined> {
  const [found] = await tx
    .select({ session: sessions, user: users })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.familyDigest, familyDigestOf(token)))
    .for('no key update', { of: sessions });
  if (!found) return undefined;

  const { session, user } = found;
  const rotationKey = rotationKeyFor(session, token);
  if (!rotationKey || session.expiresAt <= now) {
    // An older token means that two devices hold this sign-in, and either may be the thief.
    await endSessions(tx, eq(sessions.id, session.id));
    return undefined;
  }
  const refreshToken = tokenAfter(token, rotationKey);
  const changes = {
    rotationKey,
    tokenDigest: digestOf(refreshToken),
    ...usedNow(session.createdAt, now),
  };
  await tx.update(sessions).set(changes).where(eq(sessions.id, session.id));
  return { user, session: { ...session, ...changes }, refreshToken };
}

export const refresh: Handler<'refresh'> = async (ctx, { body }) => {
  const token = receivedToken(ctx, body);
  const grant = token && (await ctx.transaction((tx) => rotate(tx, token, ctx.now)));
  if (!grant) throw new Problem(401, 'unauthenticated');
  return tokensFor(ctx, grant);
};

/** Succeeds for a sign-in that has already ended, so that a device can safely ask again. */
export const signOut: Handler<'signOut'> = async (ctx, { body }) => {
  const token = receivedToken(ctx, body);
  const actor = await authenticate(ctx, ctx.request.headers.get('authorization') ?? '', ctx.now);
  const named = token
    ? eq(sessions.familyDigest, familyDigestOf(token))
    : actor && eq(sessions.id, actor.sessionId);
  if (named) await ctx.transaction((tx) => endSessions(tx, named));
  withdrawToken(ctx);
};

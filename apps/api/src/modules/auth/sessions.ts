import { randomUUID } from 'node:crypto';
import { DAY } from '@kickstand/domain';
import { and, desc, eq, inArray, type SQL } from 'drizzle-orm';
import type { Db, Tx } from '../../db/database';
import { type SessionRow, sessions, type UserRow } from '../../db/schema/accounts';
import type { PublicContext, Reply } from '../../http/context';
import { endStreams } from '../live/publish';
import { signAccessToken } from './access-token';
import { deviceOf } from './client';
import { familyDigestOf, firstToken } from './refresh-token';
import { digestOf } from './secrets';
import { handOverToken } from './transport';

const IDLE_LIFETIME = 60 * DAY;
const WHOLE_LIFETIME = 365 * DAY;
const MAX_SESSIONS = 100;

export interface Grant {
  readonly user: UserRow;
  readonly session: SessionRow;
  readonly refreshToken: string;
}

export function usedNow(createdAt: Date, now: Date): Pick<SessionRow, 'lastUsedAt' | 'expiresAt'> {
  const expiry = Math.min(+now + IDLE_LIFETIME, +createdAt + WHOLE_LIFETIME);
  return { lastUsedAt: now, expiresAt: new Date(expiry) };
}

/** A sign-in's row, for the caller to insert, and the token that is stored nowhere. */
export function newSession(userId: string, now: Date): { row: SessionRow; refreshToken: string } {
  const refreshToken = firstToken();
  const row = {
    id: randomUUID(),
    userId,
    familyDigest: familyDigestOf(refreshToken),
    tokenDigest: digestOf(refreshToken),
    rotationKey: null,
    browser: null,
    system: null,
    createdAt: now,
    ...usedNow(now, now),
  };
  return { row, refreshToken };
}

/** Their devices go with them, and their live streams end. Returns how many there were. */
export async function endSessions(db: Db, ...conditions: [SQL, ...SQL[]]): Promise<number> {
  const ended = await db
    .delete(sessions)
    .where(and(...conditions))
    .returning({ sessionId: sessions.id });
  await Promise.all(ended.map((session) => endStreams(db, session)));
  return ended.length;
}

async function openSession(ctx: PublicContext, tx: Tx, user: UserRow): Promise<Grant> {
  const { row, refreshToken } = newSession(user.id, ctx.now);
  const leastUsed = tx
    .select({ id: sessions.id })
    .from(sessions)
    .where(eq(sessions.userId, user.id))
    .orderBy(desc(sessions.lastUsedAt))
    .offset(MAX_SESSIONS - 1);
  await endSessions(tx, inArray(sessions.id, leastUsed));
  await tx.insert(sessions).values({ ...row, ...deviceOf(ctx.request) });
  return { user, session: row, refreshToken };
}

export async function tokensFor(ctx: PublicContext, grant: Grant): Promise<Reply<'signIn'>> {
  const { user, session, refreshToken } = grant;
  return {
    accessToken: await signAccessToken(ctx, { userId: user.id, sessionId: session.id }, ctx.now),
    refreshToken: handOverToken(ctx, refreshToken, session.expiresAt),
    user,
  };
}

/** Signs in the user that `admit` returns, in the transaction that admits them. */
export async function signInAs(
  ctx: PublicContext,
  admit: (tx: Tx) => Promise<UserRow>,
): Promise<Reply<'signIn'>> {
  return tokensFor(ctx, await ctx.transaction(async (tx) => openSession(ctx, tx, await admit(tx))));
}

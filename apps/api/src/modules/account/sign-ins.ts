import { and, desc, eq, gt, ne } from 'drizzle-orm';
import { sessions } from '../../db/schema/accounts';
import type { Context, Handler, Reply } from '../../http/context';
import { notFound } from '../../http/problem';
import { endSessions } from '../auth/sessions';

/** Not paged: opening a sign-in ends the least used ones beyond a hundred. */
export async function listSessions({ db, actor, now }: Context): Promise<Reply<'listSessions'>> {
  const rows = await db
    .select()
    .from(sessions)
    .where(and(eq(sessions.userId, actor.id), gt(sessions.expiresAt, now)))
    .orderBy(desc(sessions.lastUsedAt), sessions.id);
  return { items: rows.map((row) => ({ ...row, current: row.id === actor.sessionId })) };
}

export const endSession: Handler<'endSession'> = async ({ actor, transaction }, { params }) => {
  const ended = await transaction((tx) =>
    endSessions(tx, eq(sessions.userId, actor.id), eq(sessions.id, params.id)),
  );
  if (ended === 0) throw notFound();
};

export const endOtherSessions: Handler<'endOtherSessions'> = async ({ actor, transaction }) => {
  await transaction((tx) =>
    endSessions(tx, eq(sessions.userId, actor.id), ne(sessions.id, actor.sessionId)),
  );
};

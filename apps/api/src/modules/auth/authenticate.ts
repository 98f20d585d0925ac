import { and, eq, sql } from 'drizzle-orm';
import { prepared } from '../../db/prepared';
import { sessions, users } from '../../db/schema/accounts';
import type { Actor } from '../../http/context';
import type { Services } from '../../services';
import { verifyAccessToken } from './access-token';

const actorOfSession = prepared((db) =>
  db
    .select({ id: users.id, role: users.role, unitId: users.unitId, sessionId: sessions.id })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(eq(sessions.id, sql.placeholder('sessionId')), eq(users.id, sql.placeholder('userId'))),
    )
    .prepare('actor_of_session'),
);

/** Asks the database every time, so that a sign-out or a new role counts from the next request. */
export async function authenticate(
  services: Pick<Services, 'database' | 'settings'>,
  authorization: string | undefined,
  now: Date,
): Promise<Actor | undefined> {
  const token = /^Bearer +(\S+)$/i.exec(authorization ?? '')?.[1];
  const claims = token && (await verifyAccessToken(services, token, now));
  if (!claims) return undefined;
  const [actor] = await actorOfSession(services.database.db).execute({ ...claims });
  return actor;
}

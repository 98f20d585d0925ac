import { eq, sql } from 'drizzle-orm';
import { batched } from '../../db/batched';
import { prepared, unplanned } from '../../db/prepared';
import { sessions, users } from '../../db/schema/accounts';
import type { Actor } from '../../http/context';
import type { Services } from '../../services';
import { verifyAccessToken } from './access-token';

const actorsOfSessions = prepared((db) =>
  db
    .select({ id: users.id, role: users.role, unitId: users.unitId, sessionId: sessions.id })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(sql`${sessions.id} = any(${unplanned('sessionIds', 'uuid[]')})`)
    .prepare('actors_of_sessions'),
);

const actorOfSession = batched<Actor>(
  (db, sessionIds) => actorsOfSessions(db).execute({ sessionIds }),
  (actor) => actor.sessionId,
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
  const actor = await actorOfSession(services.database.db, claims.sessionId);
  return actor?.id === claims.userId ? actor : undefined;
}

import type { DevicePlatform } from '@kickstand/contract';
import { and, desc, eq, inArray, ne, or, type SQL, sql } from 'drizzle-orm';
import type { Tx } from '../../db/database';
import { only } from '../../db/rows';
import { sessions } from '../../db/schema/accounts';
import { type DeviceRow, devices } from '../../db/schema/notices';
import type { Actor } from '../../http/context';
import type { Services } from '../../services';

const MAX_DEVICES = 20;

/** A token belongs to whoever registered it last. Past the limit, the stalest device gives way. */
export async function registerDevice(
  services: Services,
  tx: Tx,
  { id: userId, sessionId }: Actor,
  { platform, pushToken }: { platform: DevicePlatform; pushToken: string },
): Promise<DeviceRow> {
  const endpointId = await services.push.register(pushToken);
  const fields = { userId, sessionId, platform, endpointId, updatedAt: services.clock.now() };
  const saved = await tx
    .insert(devices)
    .values({ ...fields, pushToken })
    .onConflictDoUpdate({ target: devices.pushToken, set: fields })
    .returning();
  const surplus = tx
    .select({ id: devices.id })
    .from(devices)
    .where(and(eq(devices.userId, userId), ne(devices.pushToken, pushToken)))
    .orderBy(desc(devices.updatedAt))
    .offset(MAX_DEVICES - 1);
  const standIn = and(eq(devices.sessionId, sessionId), eq(devices.platform, 'local'));
  await removeDevices(
    services,
    tx,
    and(eq(devices.userId, userId), or(inArray(devices.id, surplus), standIn)),
  );
  return only(saved);
}

/** Lets the push stand-in reach a running app that has no token, as none has on the web. */
export async function registerLocalDevice(services: Services, sessionId: string): Promise<void> {
  const token = `local:${sessionId}`;
  const endpointId = await services.push.register(token);
  await services.database.db.execute(sql`
    INSERT INTO ${devices} (user_id, session_id, platform, push_token, endpoint_id, updated_at)
    SELECT user_id, id, 'local', ${token}, ${endpointId}, ${services.clock.now()} FROM ${sessions}
    WHERE id = ${sessionId} AND NOT EXISTS (SELECT FROM ${devices} WHERE session_id = ${sessionId})
    FOR KEY SHARE
    ON CONFLICT DO NOTHING`);
}

/** Returns how many were removed. */
export async function removeDevices(
  services: Services,
  tx: Tx,
  which: SQL | undefined,
): Promise<number> {
  const removed = await tx
    .delete(devices)
    .where(which ?? sql`false`)
    .returning({ token: devices.pushToken });
  tx.afterCommit(() => {
    for (const { token } of removed) services.background(services.push.unregister(token));
  });
  return removed.length;
}

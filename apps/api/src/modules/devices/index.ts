import type { deviceRoutes } from '@kickstand/contract';
import { and, eq } from 'drizzle-orm';
import { devices } from '../../db/schema/notices';
import type { Handlers } from '../../http/context';
import { notFound } from '../../http/problem';
import { registerDevice, removeDevices } from './registrations';

export const deviceHandlers: Handlers<typeof deviceRoutes> = {
  registerDevice: (ctx, { body }) =>
    ctx.transaction((tx) => registerDevice(ctx, tx, ctx.actor, body)),
  removeDevice: (ctx, { params }) =>
    ctx.transaction(async (tx) => {
      const own = and(eq(devices.id, params.id), eq(devices.userId, ctx.actor.id));
      if ((await removeDevices(ctx, tx, own)) === 0) throw notFound();
    }),
};

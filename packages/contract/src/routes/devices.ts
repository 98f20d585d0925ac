import { line, ROLES } from '@kickstand/domain';
import * as v from 'valibot';
import { defineRoutes } from '../route';
import { id, instant } from '../shapes';

export const DEVICE_PLATFORMS = ['ios', 'android'] as const;
export type DevicePlatform = (typeof DEVICE_PLATFORMS)[number];

export const deviceRoutes = defineRoutes({
  registerDevice: {
    method: 'POST',
    path: '/devices',
    summary: 'Receive push on this device until this sign-in ends',
    access: ROLES,
    body: v.object({
      platform: v.picklist(DEVICE_PLATFORMS),
      pushToken: v.pipe(line(255), v.maxLength(255)),
    }),
    status: 201,
    reply: v.object({
      id,
      userId: id,
      platform: v.string(),
      pushToken: v.string(),
      endpointId: v.string(),
      updatedAt: instant,
    }),
  },
  removeDevice: {
    method: 'DELETE',
    path: '/devices/:id',
    summary: 'Stop push to one of your devices',
    access: ROLES,
  },
});

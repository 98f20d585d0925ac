import type { NotificationPermission } from './notification-permission';

const unsupported: NotificationPermission = {
  state: 'unsupported',
  request: async () => undefined,
  openSettings: async () => undefined,
};

export function useNotificationPermission(): NotificationPermission {
  return unsupported;
}

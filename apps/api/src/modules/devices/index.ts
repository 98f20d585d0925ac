import type { deviceRoutes } from '@kickstand/contract';
import type { Handlers } from '../../http/context';

export const deviceHandlers: Handlers<typeof deviceRoutes> = {};

import type { liveRoutes } from '@kickstand/contract';
import type { Handlers } from '../../http/context';

export const liveHandlers: Handlers<typeof liveRoutes> = {};

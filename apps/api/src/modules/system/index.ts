import type { systemRoutes } from '@kickstand/contract';
import type { Handlers } from '../../http/context';

export const systemHandlers: Handlers<typeof systemRoutes> = {};

import type { reportRoutes } from '@kickstand/contract';
import type { Handlers } from '../../http/context';

export const reportHandlers: Handlers<typeof reportRoutes> = {};

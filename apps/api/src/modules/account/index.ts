import type { accountRoutes } from '@kickstand/contract';
import type { Handlers } from '../../http/context';

export const accountHandlers: Handlers<typeof accountRoutes> = {};

import type { authRoutes } from '@kickstand/contract';
import type { Handlers } from '../../http/context';

export const authHandlers: Handlers<typeof authRoutes> = {};

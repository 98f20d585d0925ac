import type { userRoutes } from '@kickstand/contract';
import type { Handlers } from '../../http/context';

export const userHandlers: Handlers<typeof userRoutes> = {};

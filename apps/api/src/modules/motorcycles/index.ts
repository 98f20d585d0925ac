import type { motorcycleRoutes } from '@kickstand/contract';
import type { Handlers } from '../../http/context';

export const motorcycleHandlers: Handlers<typeof motorcycleRoutes> = {};

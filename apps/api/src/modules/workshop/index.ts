import type { workshopRoutes } from '@kickstand/contract';
import type { Handlers } from '../../http/context';

export const workshopHandlers: Handlers<typeof workshopRoutes> = {};

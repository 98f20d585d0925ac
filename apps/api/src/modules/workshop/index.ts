import type { workshopRoutes } from '@kickstand/contract';
import type { Handlers } from '../../http/context';
import { getAgenda } from './agenda';

export const workshopHandlers: Handlers<typeof workshopRoutes> = { getAgenda };

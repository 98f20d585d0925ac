import type { workshopRoutes } from '@kickstand/contract';
import type { Handlers } from '../../http/context';
import { getAgenda } from './agenda';
import { searchJobs } from './search';
import { getWeek } from './week';

export const workshopHandlers: Handlers<typeof workshopRoutes> = { getAgenda, getWeek, searchJobs };

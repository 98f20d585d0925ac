import type { schedulingRoutes } from '@kickstand/contract';
import type { Handlers } from '../../http/context';
import { getAvailability, listSlots } from './free-times';

export const schedulingHandlers: Handlers<typeof schedulingRoutes> = { listSlots, getAvailability };

import type { systemRoutes } from '@kickstand/contract';
import type { Handlers } from '../../http/context';
import { deliveryHealth } from '../notices/health';

export const systemHandlers: Handlers<typeof systemRoutes> = { getSystemHealth: deliveryHealth };

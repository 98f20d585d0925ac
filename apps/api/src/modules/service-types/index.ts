import type { serviceTypeRoutes } from '@kickstand/contract';
import type { Handlers } from '../../http/context';

export const serviceTypeHandlers: Handlers<typeof serviceTypeRoutes> = {};

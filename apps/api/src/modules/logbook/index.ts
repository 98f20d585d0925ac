import type { logbookRoutes } from '@kickstand/contract';
import type { Handlers } from '../../http/context';

export const logbookHandlers: Handlers<typeof logbookRoutes> = {};

import type { unitRoutes } from '@kickstand/contract';
import type { Handlers } from '../../http/context';

export const unitHandlers: Handlers<typeof unitRoutes> = {};

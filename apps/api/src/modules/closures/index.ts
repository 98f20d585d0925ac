import type { closureRoutes } from '@kickstand/contract';
import type { Handlers } from '../../http/context';

export const closureHandlers: Handlers<typeof closureRoutes> = {};

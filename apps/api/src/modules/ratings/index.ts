import type { ratingRoutes } from '@kickstand/contract';
import type { Handlers } from '../../http/context';

export const ratingHandlers: Handlers<typeof ratingRoutes> = {};

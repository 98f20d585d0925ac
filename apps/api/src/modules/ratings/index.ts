import type { ratingRoutes } from '@kickstand/contract';
import type { Handlers } from '../../http/context';
import { createRating, updateRating } from './rate';

export const ratingHandlers: Handlers<typeof ratingRoutes> = { createRating, updateRating };

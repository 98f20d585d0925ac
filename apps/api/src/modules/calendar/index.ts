import type { calendarRoutes } from '@kickstand/contract';
import type { Handlers } from '../../http/context';

export const calendarHandlers: Handlers<typeof calendarRoutes> = {};

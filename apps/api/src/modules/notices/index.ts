import type { noticeRoutes } from '@kickstand/contract';
import type { Handlers } from '../../http/context';

export const noticeHandlers: Handlers<typeof noticeRoutes> = {};

import type { noticeRoutes } from '@kickstand/contract';
import type { Handlers } from '../../http/context';
import { countUnreadNotices, listNotices, markNoticesRead } from './inbox';

export const noticeHandlers: Handlers<typeof noticeRoutes> = {
  listNotices,
  countUnreadNotices,
  markNoticesRead,
};

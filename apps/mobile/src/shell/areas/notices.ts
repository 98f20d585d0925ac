import { ROLES } from '@kickstand/domain';
import Bell from 'lucide-react-native/icons/bell';
import { useUnreadCount } from '../../data/notices';
import type { Area } from '../area';

export const notices: Area = {
  tabs: [
    {
      name: 'Inbox',
      path: 'inbox',
      for: ['owner'],
      order: 30,
      icon: Bell,
      title: (t) => t('notices:inbox'),
      useBadge: useUnreadCount,
      load: () => import('../../features/inbox/InboxScreen'),
    },
  ],
  screens: [],
  background: [
    { for: ROLES, load: () => import('../../features/live/LiveUpdates') },
    { for: ['owner'], load: () => import('../../features/live/PushUpdates') },
    { for: ['owner'], load: () => import('../../features/live/OfflineCopies') },
  ],
};

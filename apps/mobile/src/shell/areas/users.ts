import Users from 'lucide-react-native/icons/users';
import type { Area } from '../area';

export const users: Area = {
  tabs: [
    {
      name: 'Team',
      path: 'staff',
      for: ['admin'],
      order: 30,
      icon: Users,
      title: (t) => t('accounts:team.title'),
      load: () => import('../../features/team/TeamScreen'),
    },
  ],
  screens: [],
};

import Activity from 'lucide-react-native/icons/activity';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Star from 'lucide-react-native/icons/star';
import Store from 'lucide-react-native/icons/store';
import Wrench from 'lucide-react-native/icons/wrench';
import type { Area } from '../area';

export const admin: Area = {
  tabs: [
    {
      name: 'OwnClosures',
      path: 'closures',
      for: ['staff'],
      order: 40,
      icon: CalendarOff,
      title: (t) => t('admin:closures.title'),
      label: (t) => t('staff:agenda.closuresTab'),
      load: () => import('../../features/closures/OwnClosuresScreen'),
    },
    {
      name: 'Units',
      path: 'units',
      for: ['admin'],
      order: 10,
      icon: Store,
      title: (t) => t('admin:units.title'),
      load: () => import('../../features/units/UnitsScreen'),
    },
    {
      name: 'ServiceTypes',
      path: 'service-types',
      for: ['admin'],
      order: 20,
      icon: Wrench,
      title: (t) => t('admin:serviceTypes.title'),
      label: (t) => t('admin:serviceTypes.tab'),
      load: () => import('../../features/service-types/ServiceTypesScreen'),
    },
    {
      name: 'Reports',
      path: 'reports',
      for: ['admin'],
      order: 40,
      icon: ChartColumn,
      title: (t) => t('admin:reports.title'),
      load: () => import('../../features/reports/ReportsScreen'),
    },
    {
      name: 'Ratings',
      path: 'ratings',
      for: ['admin'],
      order: 50,
      icon: Star,
      onPhonesUnder: 'Reports',
      title: (t) => t('admin:ratings.title'),
      load: () => import('../../features/reports/RatingsScreen'),
    },
    {
      name: 'AuditLog',
      path: 'audit-log',
      for: ['admin'],
      order: 60,
      icon: ScrollText,
      onPhonesUnder: 'Reports',
      title: (t) => t('admin:audit.title'),
      load: () => import('../../features/audit/AuditLogScreen'),
    },
    {
      name: 'System',
      path: 'system',
      for: ['admin'],
      order: 70,
      icon: Activity,
      onPhonesUnder: 'Reports',
      title: (t) => t('admin:system.title'),
      load: () => import('../../features/system/SystemScreen'),
    },
  ],
  screens: [
    {
      name: 'Unit',
      path: 'units/:id',
      for: ['admin'],
      title: (t) => t('admin:units.one'),
      load: () => import('../../features/units/UnitScreen'),
    },
    {
      name: 'ServiceType',
      path: 'service-types/:id',
      for: ['admin'],
      title: (t) => t('admin:serviceTypes.one'),
      load: () => import('../../features/service-types/ServiceTypeScreen'),
    },
    {
      name: 'UnitRatings',
      path: 'ratings/:id',
      for: ['admin'],
      title: (t) => t('admin:ratings.title'),
      load: () => import('../../features/reports/UnitRatingsScreen'),
    },
    {
      name: 'Closures',
      path: 'units/:unitId/closures',
      for: ['staff', 'admin'],
      title: (t) => t('admin:closures.title'),
      load: () => import('../../features/closures/ClosuresScreen'),
    },
    {
      name: 'NewClosure',
      path: 'units/:unitId/closures/new',
      for: ['staff', 'admin'],
      title: (t) => t('admin:closures.add'),
      load: () => import('../../features/closures/NewClosureScreen'),
    },
  ],
};

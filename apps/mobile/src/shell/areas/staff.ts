import CalendarRangeIcon from 'lucide-react-native/icons/calendar-range';
import SearchIcon from 'lucide-react-native/icons/search';
import SquareKanbanIcon from 'lucide-react-native/icons/square-kanban';
import type { Area } from '../area';

export const staff: Area = {
  tabs: [
    {
      name: 'Agenda',
      path: 'agenda',
      for: ['staff'],
      order: 10,
      icon: SquareKanbanIcon,
      title: (t) => t('staff:agenda.title'),
      label: (t) => t('staff:agenda.tab'),
      load: () => import('../../features/workshop/board/AgendaScreen'),
    },
    {
      name: 'Week',
      path: 'week',
      for: ['staff'],
      order: 20,
      icon: CalendarRangeIcon,
      title: (t) => t('staff:week.title'),
      load: () => import('../../features/workshop/week/WeekScreen'),
    },
    {
      name: 'Search',
      path: 'search',
      for: ['staff'],
      order: 30,
      icon: SearchIcon,
      title: (t) => t('staff:search.title'),
      load: () => import('../../features/workshop/search/SearchScreen'),
    },
  ],
  screens: [
    {
      name: 'StaffBooking',
      path: 'agenda/:id',
      for: ['staff', 'admin'],
      title: (t) => t('rider:booking'),
      load: () => import('../../features/workshop/job/StaffBookingScreen'),
    },
    {
      name: 'NewBooking',
      path: 'new-booking',
      for: ['staff'],
      title: (t) => t('staff:counter.title'),
      load: () => import('../../features/workshop/counter/NewBookingScreen'),
    },
    {
      name: 'UnitAgenda',
      path: 'units/:unitId/agenda',
      for: ['admin'],
      title: (t) => t('staff:agenda.title'),
      load: () => import('../../features/workshop/board/UnitAgendaScreen'),
    },
  ],
};

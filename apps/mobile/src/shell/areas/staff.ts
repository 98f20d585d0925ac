import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { Area } from '../area';

export const staff: Area = {
  tabs: [
    {
      name: 'Agenda',
      path: 'agenda',
      for: ['staff'],
      order: 10,
      icon: CalendarDays,
      title: (t) => t('staff:agenda'),
      load: () => import('../../features/agenda/AgendaScreen'),
    },
  ],
  screens: [
    {
      name: 'StaffBooking',
      path: 'agenda/:id',
      for: ['staff'],
      title: (t) => t('staff:booking'),
      load: () => import('../../features/agenda/StaffBookingScreen'),
    },
  ],
};

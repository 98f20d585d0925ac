import { ROLES } from '@kickstand/domain';
import { defineRoutes } from '../route';

export const calendarRoutes = defineRoutes({
  getCalendarFile: {
    method: 'GET',
    path: '/bookings/:id/calendar.ics',
    summary: 'A booking as a calendar file',
    access: ROLES,
    download: 'text/calendar',
  },
});

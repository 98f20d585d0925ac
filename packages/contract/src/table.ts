import { accountRoutes } from './routes/account';
import { auditRoutes } from './routes/audit';
import { authRoutes } from './routes/auth';
import { bookingRoutes } from './routes/bookings';
import { calendarRoutes } from './routes/calendar';
import { closureRoutes } from './routes/closures';
import { conversationRoutes } from './routes/conversation';
import { counterRoutes } from './routes/counter';
import { deviceRoutes } from './routes/devices';
import { guestRoutes } from './routes/guests';
import { liveRoutes } from './routes/live';
import { logbookRoutes } from './routes/logbook';
import { metaRoutes } from './routes/meta';
import { motorcycleRoutes } from './routes/motorcycles';
import { noticeRoutes } from './routes/notices';
import { ratingRoutes } from './routes/ratings';
import { reportRoutes } from './routes/reports';
import { schedulingRoutes } from './routes/scheduling';
import { serviceTypeRoutes } from './routes/service-types';
import { systemRoutes } from './routes/system';
import { unitRoutes } from './routes/units';
import { userRoutes } from './routes/users';
import { workshopRoutes } from './routes/workshop';

export const routes = {
  ...metaRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...userRoutes,
  ...unitRoutes,
  ...serviceTypeRoutes,
  ...closureRoutes,
  ...schedulingRoutes,
  ...motorcycleRoutes,
  ...bookingRoutes,
  ...ratingRoutes,
  ...workshopRoutes,
  ...counterRoutes,
  ...guestRoutes,
  ...conversationRoutes,
  ...logbookRoutes,
  ...noticeRoutes,
  ...liveRoutes,
  ...deviceRoutes,
  ...calendarRoutes,
  ...reportRoutes,
  ...auditRoutes,
  ...systemRoutes,
};

export type Routes = typeof routes;
export type RouteName = keyof Routes;

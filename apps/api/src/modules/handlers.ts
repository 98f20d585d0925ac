import type { Routes } from '@kickstand/contract';
import type { Handlers } from '../http/context';
import { accountHandlers } from './account';
import { auditHandlers } from './audit';
import { authHandlers } from './auth';
import { bookingHandlers } from './bookings';
import { calendarHandlers } from './calendar';
import { closureHandlers } from './closures';
import { conversationHandlers } from './conversation/index';
import { counterHandlers } from './counter/index';
import { deviceHandlers } from './devices';
import { guestHandlers } from './guests/index';
import { liveHandlers } from './live';
import { logbookHandlers } from './logbook';
import { metaHandlers } from './meta';
import { motorcycleHandlers } from './motorcycles';
import { noticeHandlers } from './notices';
import { ratingHandlers } from './ratings';
import { reportHandlers } from './reports';
import { schedulingHandlers } from './scheduling';
import { serviceTypeHandlers } from './service-types';
import { systemHandlers } from './system';
import { unitHandlers } from './units';
import { userHandlers } from './users';
import { workshopHandlers } from './workshop';

/** A route with no handler, or a handler that breaks its route's types, does not compile. */
export const handlers: Handlers<Routes> = {
  ...metaHandlers,
  ...authHandlers,
  ...accountHandlers,
  ...userHandlers,
  ...unitHandlers,
  ...serviceTypeHandlers,
  ...closureHandlers,
  ...schedulingHandlers,
  ...motorcycleHandlers,
  ...bookingHandlers,
  ...ratingHandlers,
  ...workshopHandlers,
  ...counterHandlers,
  ...guestHandlers,
  ...conversationHandlers,
  ...logbookHandlers,
  ...noticeHandlers,
  ...liveHandlers,
  ...deviceHandlers,
  ...calendarHandlers,
  ...reportHandlers,
  ...auditHandlers,
  ...systemHandlers,
};

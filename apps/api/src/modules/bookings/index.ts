import type { bookingRoutes } from '@kickstand/contract';
import type { Handlers } from '../../http/context';
import { readBookingDetail } from './detail';
import { listBookings } from './history';
import { correctBookingMileage } from './mileage';
import { createBooking } from './place';
import { rescheduleBooking } from './reschedule';
import { changeBookingStatus } from './status';

export const bookingHandlers: Handlers<typeof bookingRoutes> = {
  createBooking,
  listBookings,
  getBooking: ({ db, actor }, { params }) => readBookingDetail(db, actor, params.id),
  changeBookingStatus,
  correctBookingMileage,
  rescheduleBooking,
};

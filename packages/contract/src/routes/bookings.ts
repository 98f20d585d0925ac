import {
  amountField,
  BOOKING_STATUSES,
  dateField,
  idField,
  instantField,
  mileageField,
  optionalPhoneField,
  optionalText,
  ROLES,
} from '@kickstand/domain';
import * as v from 'valibot';
import { bookingDetailSchema, bookingSchema } from '../booking';
import { defineRoutes } from '../route';
import { page, paging } from '../shapes';

export const MAX_PROBLEM_LENGTH = 1000;
export const MAX_REASON_LENGTH = 300;
export const MAX_WORK_DONE_LENGTH = 2000;

export const newBookingSchema = v.object({
  motorcycleId: idField,
  unitId: idField,
  serviceTypeId: idField,
  mileageKm: mileageField,
  startsAt: instantField,
  problem: v.optional(optionalText(MAX_PROBLEM_LENGTH)),
  contactPhone: v.optional(optionalPhoneField),
});

/** What staff may record when they complete a booking. */
export const completionSchema = v.object({
  workDone: v.optional(optionalText(MAX_WORK_DONE_LENGTH)),
  totalMinor: v.nullish(amountField),
  nextDueDate: v.nullish(dateField),
  nextDueKm: v.nullish(mileageField),
});

export const statusChangeSchema = v.object({
  toStatus: v.picklist(BOOKING_STATUSES),
  reason: v.optional(optionalText(MAX_REASON_LENGTH)),
  /** The reading on arrival, saved when work starts. */
  mileageKm: v.optional(mileageField),
  ...completionSchema.entries,
});

export const bookingRoutes = defineRoutes({
  createBooking: {
    method: 'POST',
    path: '/bookings',
    summary: 'Confirm a booking',
    access: ['owner'],
    idempotent: true,
    body: newBookingSchema,
    status: 201,
    reply: bookingSchema,
  },
  listBookings: {
    method: 'GET',
    path: '/bookings',
    summary: 'The rider’s bookings, newest first',
    access: ['owner'],
    query: v.object({
      motorcycleId: v.optional(idField),
      status: v.optional(v.picklist(BOOKING_STATUSES)),
      ...paging,
    }),
    reply: page(bookingSchema),
  },
  getBooking: {
    method: 'GET',
    path: '/bookings/:id',
    summary: 'A booking with its timeline',
    access: ROLES,
    reply: bookingDetailSchema,
  },
  changeBookingStatus: {
    method: 'PATCH',
    path: '/bookings/:id/status',
    summary: 'Start, complete or cancel a booking, or mark a no-show',
    access: ['owner', 'staff'],
    body: statusChangeSchema,
    reply: bookingDetailSchema,
  },
  correctBookingMileage: {
    method: 'PATCH',
    path: '/bookings/:id/mileage',
    summary: 'Correct a booking’s mileage',
    access: ['staff'],
    body: v.object({ mileageKm: mileageField }),
    reply: bookingDetailSchema,
  },
  rescheduleBooking: {
    method: 'POST',
    path: '/bookings/:id/reschedule',
    summary: 'Move a booking to another time at the same unit',
    access: ['owner', 'staff'],
    body: v.object({ startsAt: instantField }),
    reply: bookingDetailSchema,
  },
});

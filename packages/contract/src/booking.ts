import { BOOKING_SOURCES, BOOKING_STATUSES, DISTANCE_UNITS, UPDATE_KINDS } from '@kickstand/domain';
import * as v from 'valibot';
import { id, instant, moment, wallClock } from './shapes';

const status = v.picklist(BOOKING_STATUSES);

/** A booking in a list. Links and the plate are null once their owner or motorcycle is erased. */
export const bookingSchema = v.object({
  id,
  protocol: v.string(),
  ownerId: v.nullable(id),
  motorcycleId: v.nullable(id),
  unitId: id,
  serviceTypeId: id,
  source: v.picklist(BOOKING_SOURCES),
  plate: v.nullable(v.string()),
  model: v.nullable(v.string()),
  serviceName: v.string(),
  durationMinutes: v.number(),
  mileageKm: v.number(),
  startsAt: instant,
  ...wallClock,
  timezone: v.string(),
  status,
  cancelReason: v.nullable(v.string()),
  waitingForParts: v.boolean(),
  createdAt: instant,
  startedAt: v.nullable(instant),
  completedAt: v.nullable(instant),
  cancelledAt: v.nullable(instant),
  noShowAt: v.nullable(instant),
});
export type Booking = v.InferOutput<typeof bookingSchema>;

export const statusEventSchema = v.object({
  id,
  fromStatus: v.nullable(status),
  toStatus: status,
  byUserId: v.nullable(id),
  ...moment.entries,
});

export const bookingUpdateSchema = v.object({
  id,
  kind: v.picklist(UPDATE_KINDS),
  text: v.nullable(v.string()),
  /** The time that the update announces: when the bike will be ready, or the booking's new start. */
  announced: v.nullable(moment),
  ...moment.entries,
});

export const extraWorkSchema = v.object({
  id,
  description: v.nullable(v.string()),
  priceMinor: v.number(),
  currency: v.string(),
  proposed: moment,
  answer: v.nullable(
    v.object({
      approved: v.boolean(),
      /** By phone, `byName` is the member of staff who recorded it. */
      via: v.picklist(['app', 'phone']),
      byName: v.nullable(v.string()),
      ...moment.entries,
    }),
  ),
});
export type ExtraWork = v.InferOutput<typeof extraWorkSchema>;

export const ratingSchema = v.object({
  id,
  bookingId: id,
  ownerId: v.nullable(id),
  stars: v.number(),
  comment: v.nullable(v.string()),
  createdAt: instant,
});

/** All that the rider may see of a booking. Internal notes have their own, staff-only route. */
export const bookingDetailSchema = v.object({
  ...bookingSchema.entries,
  unit: v.object({
    name: v.string(),
    addressText: v.string(),
    city: v.string(),
    phone: v.nullable(v.string()),
    currency: v.nullable(v.string()),
  }),
  customerName: v.nullable(v.string()),
  guestId: v.nullable(id),
  contactPhone: v.nullable(v.string()),
  distanceUnit: v.picklist(DISTANCE_UNITS),
  problem: v.nullable(v.string()),
  expectedReady: v.nullable(moment),
  workDone: v.nullable(v.string()),
  totalMinor: v.nullable(v.number()),
  currency: v.nullable(v.string()),
  nextDueDate: v.nullable(v.string()),
  nextDueKm: v.nullable(v.number()),
  events: v.array(statusEventSchema),
  updates: v.array(bookingUpdateSchema),
  extraWork: v.array(extraWorkSchema),
  rating: v.nullable(ratingSchema),
});
export type BookingDetail = v.InferOutput<typeof bookingDetailSchema>;

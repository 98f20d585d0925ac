import {
  DISTANCE_UNITS,
  emailField,
  idField,
  instantField,
  invalid,
  type MessageCode,
  mileageField,
  modelField,
  nameField,
  optionalPhoneField,
  optionalText,
  plateField,
} from '@kickstand/domain';
import { searchField } from '@kickstand/domain/search';
import * as v from 'valibot';
import { bookingSchema } from '../booking';
import { defineRoutes } from '../route';
import { id, page } from '../shapes';
import { MAX_PROBLEM_LENGTH } from './bookings';

const customerSchema = v.object({
  id,
  isGuest: v.boolean(),
  name: v.string(),
  /** The number last given at this unit. */
  phone: v.nullable(v.string()),
  motorcycles: v.array(
    v.object({
      id,
      model: v.string(),
      plate: v.string(),
      mileageKm: v.number(),
      distanceUnit: v.picklist(DISTANCE_UNITS),
      /** It has an active booking, so it cannot take another. */
      booked: v.boolean(),
    }),
  ),
});
export type Customer = v.InferOutput<typeof customerSchema>;

const counterBookingFields = v.object({
  /** A past customer of the unit, or with `email` any rider. Without it, a new guest. */
  customerId: v.optional(idField),
  email: v.optional(emailField),
  name: v.optional(nameField),
  phone: v.optional(optionalPhoneField),
  /** One of the customer's motorcycles. Without it, `model` and `plate` add one. */
  motorcycleId: v.optional(idField),
  model: v.optional(modelField),
  plate: v.optional(plateField),
  serviceTypeId: idField,
  /** A caller may not know it; then the last recorded one stands until the bike arrives. */
  mileageKm: v.nullish(mileageField),
  problem: v.optional(optionalText(MAX_PROBLEM_LENGTH)),
  source: v.picklist(['phone', 'walk_in']),
  startsAt: v.optional(instantField),
  startNow: v.optional(v.boolean()),
});
type CounterBooking = v.InferOutput<typeof counterBookingFields>;
type Lack = [field: keyof CounterBooking, lacks: boolean, code: MessageCode];

/** Reads fields that may have failed their own checks, so that a form shows every error at once. */
function lacksOf(booking: Partial<Record<keyof CounterBooking, unknown>>): Lack[] {
  const isWalkIn = booking.source === 'walk_in';
  return [
    ['name', !booking.customerId && booking.name === undefined, 'customer_required'],
    ['phone', !booking.customerId && !booking.phone, 'required'],
    ['model', !booking.motorcycleId && booking.model === undefined, 'required'],
    ['plate', !booking.motorcycleId && booking.plate === undefined, 'required'],
    ['startsAt', !isWalkIn && !booking.startsAt, 'time_required'],
    ['startsAt', isWalkIn && !!booking.startsAt, 'walk_in_has_no_time'],
    ['startNow', !isWalkIn && !!booking.startNow, 'only_walk_in_starts'],
  ];
}

const wholeCounterBooking = v.pipe(
  v.config(counterBookingFields, { abortPipeEarly: true }),
  v.rawCheck(({ dataset, addIssue }) => {
    const input = Object(dataset.value);
    for (const [key, lacks, code] of lacksOf(input)) {
      const path: [v.ObjectPathItem] = [
        { type: 'object', origin: 'value', input, key, value: input[key] },
      ];
      if (lacks) addIssue({ message: invalid(code), path });
    }
  }),
);

export const counterBookingSchema = v.config(wholeCounterBooking, { abortPipeEarly: false });

const access = ['staff'] as const;

export const counterRoutes = defineRoutes({
  findCustomers: {
    method: 'GET',
    path: '/units/:id/customers',
    summary:
      'The unit’s past customers by plate, protocol, name or phone, or a rider by exact e-mail',
    access,
    query: v.object({ q: searchField }),
    reply: page(customerSchema),
  },
  checkLifts: {
    method: 'GET',
    path: '/units/:id/lifts',
    summary: 'Whether a lift is free for a walk-in of that service, from now until it is done',
    access,
    query: v.object({ serviceTypeId: idField }),
    reply: v.object({ liftFree: v.boolean() }),
  },
  bookAtCounter: {
    method: 'POST',
    path: '/units/:id/bookings',
    summary: 'Take a phone booking or a walk-in',
    access,
    idempotent: true,
    body: counterBookingSchema,
    status: 201,
    reply: v.object({
      ...bookingSchema.entries,
      /** A walk-in that finds every lift taken is accepted all the same. */
      warning: v.nullable(v.literal('no_lift_free')),
    }),
  },
});

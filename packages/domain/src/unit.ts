import * as v from 'valibot';
import { idField, line, nameField, optionalPhoneField, wholeNumber } from './fields';
import { breaksField, hoursField } from './hours';
import { invalid } from './message';
import { MAX_MILEAGE_KM } from './mileage';
import { currencyField } from './money';
import { DAY, MINUTE } from './time';

export const MAX_UNITS = 1000;
export const MAX_SERVICE_TYPES = 500;

export const unitFields = {
  name: nameField,
  addressText: line(200),
  city: line(100),
  phone: v.optional(optionalPhoneField),
  hours: hoursField,
  breaks: v.optional(breaksField),
  slotMinutes: wholeNumber(5, 1440),
  capacityPerSlot: wholeNumber(1, 1000),
  lifts: v.nullish(wholeNumber(1, 1000)),
  /** Only the API asks whether the zone exists: phones reject some that do. */
  timezone: line(64),
  currency: v.nullish(currencyField),
  /** Null offers every service type. */
  serviceTypeIds: v.nullish(
    v.pipe(
      v.array(idField),
      v.minLength(1, invalid('no_service_chosen')),
      v.maxLength(MAX_SERVICE_TYPES),
      v.transform((ids) => [...new Set(ids)].sort()),
    ),
  ),
  active: v.optional(v.boolean()),
};

export const serviceTypeFields = {
  name: nameField,
  durationMinutes: wholeNumber(1, (30 * DAY) / MINUTE),
  intervalKm: v.nullish(wholeNumber(1, MAX_MILEAGE_KM)),
  intervalMonths: v.nullish(wholeNumber(1, 240)),
  active: v.optional(v.boolean()),
};

/** Why a booking could no longer be made as it stands. */
export const MISFIT_REASONS = [
  'unit_inactive',
  'service_not_offered',
  'closed',
  'off_grid',
  'runs_past_closing',
  'over_capacity',
  'no_lift',
] as const;
export type MisfitReason = (typeof MISFIT_REASONS)[number];

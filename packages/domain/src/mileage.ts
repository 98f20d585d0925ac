import { wholeNumber } from './fields';
import { invalid, type Message } from './message';

export const DISTANCE_UNITS = ['km', 'mi'] as const;
export type DistanceUnit = (typeof DISTANCE_UNITS)[number];

export const MAX_MILEAGE_KM = 999_999;
const SURPRISING_JUMP_KM = 20_000;
const KM_PER: Record<DistanceUnit, number> = { km: 1, mi: 1.609344 };
export const MAX_MILEAGE_MILES = Math.floor(MAX_MILEAGE_KM / KM_PER.mi);

export const mileageField = wholeNumber(
  0,
  MAX_MILEAGE_KM,
  invalid('mileage_range', { max: MAX_MILEAGE_KM }),
);

/** A kilometre is shorter than a mile, so whole miles survive storage as whole kilometres. */
export function toKilometres(distance: number, unit: DistanceUnit): number {
  return Math.round(distance * KM_PER[unit]);
}

export function fromKilometres(km: number, unit: DistanceUnit): number {
  return Math.round(km / KM_PER[unit]);
}

/**
 * A typed reading in kilometres. Retyping the miles on display keeps the recorded value, which
 * rounding could otherwise lower. What is not a whole number passes through, for the schema to name.
 */
export function readingInKm(typed: number, unit: DistanceUnit, recordedKm?: number): number {
  if (!Number.isInteger(typed)) return typed;
  const unchanged = recordedKm !== undefined && fromKilometres(recordedKm, unit) === typed;
  return unchanged ? recordedKm : toKilometres(typed, unit);
}

/** Reads `8400`, `8,400`, `8.400`, `8 400` and `8400 km` alike. Anything else is NaN. */
export function parseMileage(typed: string): number {
  const digits = typed.trim().replace(/\s*(kms?|mi|miles)$/i, '');
  const isWhole = /^-?(\d+|[1-9]\d{0,2}([.,'\s])\d{3}(\2\d{3})*)$/.test(digits);
  return isWhole ? Number(digits.replace(/[^\d-]/g, '')) : Number.NaN;
}

export interface Odometer {
  readonly mileageKm: number;
  readonly distanceUnit: DistanceUnit;
}

export function mileageRefusal(km: number, recorded: Odometer): Message | undefined {
  if (km >= recorded.mileageKm) return undefined;
  // Not named `unit`: i18next hands every value to Intl.NumberFormat, which has such an option.
  const { distanceUnit } = recorded;
  return {
    code: 'mileage_below_last',
    values: { last: fromKilometres(recorded.mileageKm, distanceUnit), distanceUnit },
  };
}

/** Far above the last reading is more often a slipped digit than a long trip. */
export function isSurprisingJump(km: number, recordedKm: number): boolean {
  return km - recordedKm > SURPRISING_JUMP_KM;
}

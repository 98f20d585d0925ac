import * as v from 'valibot';
import { dateField, type Field, idField, line, optionalText } from './fields';
import { invalid } from './message';
import { mileageField } from './mileage';
import { amountField, currencyField } from './money';
import { FIRST_MODEL_YEAR } from './motorcycle';
import { HOUR } from './time';

export const MAX_ENTRIES_PER_MOTORCYCLE = 20_000;
export const MAX_DESCRIPTION_LENGTH = 500;
export const MAX_NOTES_LENGTH = 2000;

/** ISO 4217's code for an amount whose currency nobody gave. */
export const NO_CURRENCY = 'XXX';

/** The most urgent first. */
export const DUE_STATES = ['due', 'soon', 'later'] as const;

/** What the odometer showed on a day. */
export interface Reading {
  readonly date: string;
  readonly mileageKm: number;
}

export interface ServiceInterval {
  readonly intervalKm: number | null;
  readonly intervalMonths: number | null;
}

/** The rider's zone is unknown, so any day that has begun somewhere on Earth counts as past. */
function pastDateField(now: Date): Field<string> {
  const latest = new Date(now.getTime() + 14 * HOUR).toISOString().slice(0, 10);
  return v.pipe(
    dateField,
    v.minValue(`${FIRST_MODEL_YEAR}`, invalid('entry_too_old', { year: FIRST_MODEL_YEAR })),
    v.maxValue(latest, invalid('entry_in_future')),
  );
}

/** A rider's own entry, whether typed or imported. */
export interface Entry {
  date: string;
  mileageKm: number | null;
  description: string;
  costMinor: number | null;
  currency: string | null;
  notes: string | null;
  /** The service that this work counts as, which starts its interval again. */
  serviceTypeId: string | null;
}
export type EntryInput = Pick<Entry, 'date' | 'description'> & Partial<Entry>;

export function entrySchema(now: Date): Field<EntryInput, Entry> {
  return v.pipe(
    v.object({
      date: pastDateField(now),
      mileageKm: v.nullish(mileageField, null),
      description: line(MAX_DESCRIPTION_LENGTH),
      costMinor: v.nullish(amountField, null),
      currency: v.nullish(currencyField, null),
      notes: v.optional(optionalText(MAX_NOTES_LENGTH), null),
      serviceTypeId: v.nullish(idField, null),
    }),
    v.forward(
      v.check((entry) => entry.costMinor === null || entry.currency !== null, invalid('required')),
      ['currency'],
    ),
    v.transform((entry) => (entry.costMinor === null ? { ...entry, currency: null } : entry)),
  );
}

import * as v from 'valibot';
import { type Field, line, wholeNumber } from './fields';
import { invalid } from './message';

export const FIRST_MODEL_YEAR = 1950;

export const modelField = line(80);
export const colourField = line(40);

export const plateField: Field<string> = v.pipe(
  v.string(),
  v.trim(),
  v.regex(/^[A-Za-z0-9-]{5,10}$/, invalid('plate_format')),
  v.toUpperCase(),
);

/** What the plate field shows while someone types or pastes. */
export function plateAsTyped(typed: string): string {
  return typed.replace(/\s/g, '').toUpperCase();
}

export function yearField(now: Date): Field<number> {
  const range = { min: FIRST_MODEL_YEAR, max: now.getUTCFullYear() + 1 };
  return wholeNumber(range.min, range.max, invalid('year_range', range));
}

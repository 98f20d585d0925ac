import { countGraphemes } from 'unicode-segmenter/grapheme';
import * as v from 'valibot';
import { invalid } from './message';
import { isCalendarDate } from './time';

/** A schema that takes `Input` from a form or a request and gives the clean `Output`. */
export type Field<Input, Output = Input> = v.GenericSchema<Input, Output>;

// Postgres cannot store NUL or half a surrogate pair, and the other controls are never meant.
const UNPRINTABLE = /[^\P{Cc}\t\n\r]|\p{Cs}/u;
// One character as people count may be many UTF-16 units, but not without end.
const UNITS_PER_CHARACTER = 20;

/** Characters as people count them: a flag or a family emoji is one. */
export function characterCount(text: string): number {
  return countGraphemes(text);
}

function fits(text: string, max: number): boolean {
  if (text.length <= max) return true;
  return text.length <= max * UNITS_PER_CHARACTER && characterCount(text) <= max;
}

function printable(max: number): Field<string> {
  return v.pipe(
    v.string(),
    v.trim(),
    v.check((value) => !UNPRINTABLE.test(value), invalid('control_characters')),
    v.check((value) => fits(value, max), invalid('too_long', { max })),
  );
}

/** One required line. Line breaks and tabs that came with a paste become spaces. */
export function line(max: number): Field<string> {
  return v.pipe(
    printable(max),
    v.transform((value) => value.replace(/\s+/g, ' ')),
    v.nonEmpty(invalid('required')),
  );
}

/** Required text that may span lines. */
export function text(max: number): Field<string> {
  return v.pipe(printable(max), v.nonEmpty(invalid('required')));
}

/** Text that may be left blank, which reads as null. */
export function optionalText(max: number): Field<string | null> {
  return v.nullable(
    v.pipe(
      printable(max),
      v.transform((value) => value || null),
    ),
  );
}

/** A form passes what it could not read as a number on as NaN, which gets this same message. */
export function wholeNumber(
  min: number,
  max: number,
  outOfRange: string = invalid('number_range', { min, max }),
): Field<number> {
  return v.pipe(
    v.number((issue) => invalid(issue.input == null ? 'required' : 'whole_number')),
    v.integer(invalid('whole_number')),
    v.minValue(min, outOfRange),
    v.maxValue(max, outOfRange),
  );
}

export const idField: Field<string> = v.pipe(v.string(), v.uuid(), v.toLowerCase());

export const nameField = line(100);

export const emailField: Field<string> = v.pipe(
  v.string(),
  v.trim(),
  v.toLowerCase(),
  v.nonEmpty(invalid('required')),
  v.maxLength(254, invalid('email_format')),
  v.rfcEmail(invalid('email_format')),
);

function isPhone(value: string): boolean {
  const digits = value.replace(/\D/g, '').length;
  return /^[+\d ()./-]{6,30}$/.test(value) && digits >= 6 && digits <= 15;
}

export const optionalPhoneField: Field<string | null> = v.pipe(
  optionalText(30),
  v.check((value) => value === null || isPhone(value), invalid('phone_format')),
);

export const dateField: Field<string> = v.pipe(
  v.string(),
  v.check(isCalendarDate, invalid('date_format')),
);

/** `HH:MM`, where `24:00` is the end of the day. */
export const timeField: Field<string> = v.pipe(
  v.string(),
  v.regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, invalid('time_format')),
);

/** `YYYY-MM-DDTHH:MM` on a unit's wall clock. */
export const localDateTimeField: Field<string> = v.pipe(
  v.string(),
  v.check(
    (value) =>
      isCalendarDate(value.slice(0, 10)) && value[10] === 'T' && v.is(timeField, value.slice(11)),
    invalid('date_time_format'),
  ),
);

const INSTANT = /^.{10}T\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:\d\d)$/;

export const instantField: Field<string, Date> = v.pipe(
  v.string(),
  v.check(
    (value) =>
      INSTANT.test(value) && isCalendarDate(value.slice(0, 10)) && !Number.isNaN(Date.parse(value)),
    invalid('instant_format'),
  ),
  v.transform((value) => new Date(value)),
);

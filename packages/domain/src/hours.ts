import * as v from 'valibot';
import { type Field, timeField } from './fields';
import { invalid } from './message';
import { WEEKDAYS, type Weekday } from './time';

export type TimeRange = [start: string, end: string];
export type WeeklyHours = Record<Weekday, TimeRange | null>;
export type WeeklyBreaks = Partial<Record<Weekday, TimeRange[]>>;

const MAX_BREAKS_PER_DAY = 6;

export const timeRangeField: Field<TimeRange> = v.pipe(
  v.strictTuple([timeField, timeField]),
  v.check(([start, end]) => start < end, invalid('closes_before_opening')),
);

/** A weekday that is left out is closed. */
export const hoursField: Field<Partial<WeeklyHours>, WeeklyHours> = v.strictObject(
  v.entriesFromList(WEEKDAYS, v.optional(v.nullable(timeRangeField), null)),
);

export const breaksField: Field<WeeklyBreaks> = v.strictObject(
  v.entriesFromList(
    WEEKDAYS,
    v.optional(v.pipe(v.array(timeRangeField), v.maxLength(MAX_BREAKS_PER_DAY))),
  ),
);

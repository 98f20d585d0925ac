import * as v from 'valibot';
import { line, localDateTimeField } from './fields';
import { invalid } from './message';
import { DAY, MINUTE, minuteOfDay } from './time';

export const MAX_CLOSURES_AHEAD = 200;
const MAX_CLOSURE_DAYS = 366;

/** A local `YYYY-MM-DDTHH:MM` as a number, in which `24:00` equals the next day's `00:00`. */
export function wallTime(local: string): number {
  return Date.parse(local.slice(0, 10)) + minuteOfDay(local.slice(11)) * MINUTE;
}

function lengthOf({ from, to }: { from: string; to: string }): number {
  return wallTime(to) - wallTime(from);
}

export const closureReasonField = line(200);

// A bound that is not a date has no length, and already has its own message.
export const newClosureSchema = v.pipe(
  v.object({ from: localDateTimeField, to: localDateTimeField, reason: closureReasonField }),
  v.forward(
    v.check((closure) => !(lengthOf(closure) <= 0), invalid('closes_before_opening')),
    ['to'],
  ),
  v.forward(
    v.check(
      (closure) => !(lengthOf(closure) > MAX_CLOSURE_DAYS * DAY),
      invalid('closure_too_long', { max: MAX_CLOSURE_DAYS }),
    ),
    ['to'],
  ),
);

export function closuresOn<Kept extends Record<'from' | 'to', string>>(
  closures: readonly Kept[],
  date: string,
): Kept[] {
  return closures.filter(({ from, to }) => from < `${date}T24:00` && to > `${date}T00:00`);
}

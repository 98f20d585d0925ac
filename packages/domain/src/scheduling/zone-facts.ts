import { Temporal } from 'temporal-polyfill';
import { addDays } from '../time';
import type { Span } from './spans';

/** `europe/lisbon` as `Europe/Lisbon`. The zone must exist. */
export function spellZone(timezone: string): string {
  return Temporal.Instant.fromEpochMilliseconds(0).toZonedDateTimeISO(timezone).timeZoneId;
}

/** The wall-clock times that daylight saving skips around these dates, as `wallTime` counts them. */
export function skippedTimes(timezone: string, first: string, last: string): Span[] {
  const skipped: Span[] = [];
  let before = Temporal.PlainDate.from(addDays(first, -1)).toZonedDateTime(timezone);
  for (;;) {
    const after = before.getTimeZoneTransition('next');
    if (!after || after.toPlainDate().toString() > addDays(last, 1)) return skipped;
    const start = after.epochMilliseconds + before.offsetNanoseconds / 1e6;
    const end = after.epochMilliseconds + after.offsetNanoseconds / 1e6;
    if (start < end) skipped.push({ start, end });
    before = after;
  }
}

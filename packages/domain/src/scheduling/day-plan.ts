import { closuresOn } from '../closure';
import type { TimeRange, WeeklyBreaks, WeeklyHours } from '../hours';
import { minuteOfDay, timeOfDay, weekdayOf } from '../time';
import { type Span, subtract, totalLength } from './spans';
import { dayClock } from './zone';

export interface Timetable {
  readonly timezone: string;
  readonly hours: WeeklyHours;
  readonly breaks: WeeklyBreaks;
  readonly slotMinutes: number;
}

/** Local `YYYY-MM-DDTHH:MM` bounds. */
export interface Closure {
  readonly from: string;
  readonly to: string;
}

export interface Slot {
  /** Epoch milliseconds. */
  readonly start: number;
  readonly localTime: string;
}

/** What a unit offers on a date before anyone books. */
export interface DayPlan {
  readonly slots: readonly Slot[];
  /** When work can be done, in epoch milliseconds. */
  readonly working: readonly Span[];
  /** The length of this weekday's work when no closure cuts it short. */
  readonly usualMinutes: number;
}

function minutesOf([start, end]: TimeRange): Span {
  return { start: minuteOfDay(start), end: minuteOfDay(end) };
}

function closedMinutes({ from, to }: Closure, date: string): Span {
  return minutesOf([
    from.startsWith(date) ? from.slice(11) : '00:00',
    to.startsWith(date) ? to.slice(11) : '24:00',
  ]);
}

/** The grid counts from opening time; a break or closure removes slots but never shifts them. */
function gridMinutes(opening: Span, open: readonly Span[], slotMinutes: number): number[] {
  const count = Math.floor((opening.end - opening.start) / slotMinutes);
  return Array.from({ length: count }, (_, index) => opening.start + index * slotMinutes).filter(
    (minute) => open.some((span) => span.start <= minute && minute + slotMinutes <= span.end),
  );
}

export function planDay(timetable: Timetable, date: string, closures: readonly Closure[]): DayPlan {
  const weekday = weekdayOf(date);
  const hours = timetable.hours[weekday];
  if (!hours) return { slots: [], working: [], usualMinutes: 0 };

  const opening = minutesOf(hours);
  const usual = subtract([opening], (timetable.breaks[weekday] ?? []).map(minutesOf));
  const open = subtract(
    usual,
    closuresOn(closures, date).map((closure) => closedMinutes(closure, date)),
  );
  const clock = dayClock(date, timetable.timezone);
  return {
    slots: gridMinutes(opening, open, timetable.slotMinutes)
      .filter((minute) => !clock.isSkipped(minute))
      .map((minute) => ({ start: clock.instantOf(minute), localTime: timeOfDay(minute) })),
    working: open
      .map(({ start, end }) => ({ start: clock.instantOf(start), end: clock.instantOf(end) }))
      .filter(({ start, end }) => start < end),
    usualMinutes: totalLength(usual),
  };
}

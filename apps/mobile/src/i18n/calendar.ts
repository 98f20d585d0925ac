import { addDays, datesBetween, WEEKDAYS, type Weekday, weekdayOf } from '@kickstand/domain';

/** The first day of the month that lies `months` from this date's. */
export function shiftMonth(date: string, months: number): string {
  const first = new Date(`${date.slice(0, 7)}-01`);
  first.setUTCMonth(first.getUTCMonth() + months);
  return first.toISOString().slice(0, 10);
}

export function datesOfMonth(date: string): string[] {
  return datesBetween(shiftMonth(date, 0), addDays(shiftMonth(date, 1), -1));
}

export function startOfWeek(date: string, firstWeekday: Weekday): string {
  const daysIn = (WEEKDAYS.indexOf(weekdayOf(date)) - WEEKDAYS.indexOf(firstWeekday) + 7) % 7;
  return addDays(date, -daysIn);
}

/** The whole weeks that these dates fall in. */
export function weeksOf(dates: readonly string[], firstWeekday: Weekday): string[][] {
  const starts = new Set(dates.map((date) => startOfWeek(date, firstWeekday)));
  return [...starts].map((start) => datesBetween(start, addDays(start, 6)));
}

/** The date on this device's own calendar. A unit's date comes from the API. */
export function deviceDate(instant: Date): string {
  return new Date(instant.getTime() - instant.getTimezoneOffset() * 60_000)
    .toISOString()
    .slice(0, 10);
}

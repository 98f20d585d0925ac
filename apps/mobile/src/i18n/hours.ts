import { type TimeRange, WEEKDAYS, type Weekday } from '@kickstand/domain';
import type { Format } from './format';

type Week = Partial<Record<Weekday, TimeRange | TimeRange[] | null>>;

function timesOf(format: Format, day: Week[Weekday]): string {
  const ranges = (typeof day?.[0] === 'string' ? [day] : (day ?? [])) as TimeRange[];
  return ranges.map((range) => range.map(format.time).join('–')).join(' + ');
}

/** Opening hours or breaks as "Mon–Fri 8:00–17:00, Sat 9:00–13:00". Empty if there are none. */
export function describeWeek(format: Format, week: Week): string {
  const runs: { first: Weekday; last: Weekday; times: string }[] = [];
  for (const day of WEEKDAYS) {
    const times = timesOf(format, week[day]);
    const run = runs.at(-1);
    if (run?.times === times) run.last = day;
    else runs.push({ first: day, last: day, times });
  }
  return runs
    .filter(({ times }) => times)
    .map(({ first, last, times }) => {
      const days = [...new Set([first, last])].map((day) => format.weekday(day));
      return `${days.join('–')} ${times}`;
    })
    .join(', ');
}

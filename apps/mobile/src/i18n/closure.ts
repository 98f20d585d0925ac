import { addDays } from '@kickstand/domain';
import type { Format } from './format';

/** A closure's period. Whole days need no times, and one day is named once. */
export function describeClosure(
  format: Format,
  { from, to }: Record<'from' | 'to', string>,
): string {
  const [firstDay, start] = [from.slice(0, 10), from.slice(11)];
  const [lastDay, end] = to.endsWith('T00:00')
    ? [addDays(to.slice(0, 10), -1), '24:00']
    : [to.slice(0, 10), to.slice(11)];
  const [first, last] = [format.date(firstDay), format.date(lastDay)];
  const oneDay = firstDay === lastDay;
  if (start === '00:00' && end === '24:00') return oneDay ? first : `${first} – ${last}`;
  const [since, until] = [format.time(start), format.time(end)];
  return oneDay ? `${first}, ${since}–${until}` : `${first}, ${since} – ${last}, ${until}`;
}

import { weekdayOf } from '@kickstand/domain';
import { closuresOn } from '@kickstand/domain/closure';
import {
  type Closure,
  type DayPlan,
  planDay,
  type Timetable,
} from '@kickstand/domain/scheduling/day-plan';
import { LRUCache } from 'lru-cache';

const plans = new LRUCache<string, DayPlan>({ max: 20_000 });

/** The key holds everything that a plan is made from, so a remembered plan is never stale. */
export function dayPlanOf(unit: Timetable, date: string, allClosures: readonly Closure[]): DayPlan {
  const weekday = weekdayOf(date);
  const closures = closuresOn(allClosures, date);
  const closed = closures.map(({ from, to }) => from + to);
  const key = `${date} ${unit.timezone} ${unit.slotMinutes} ${unit.hours[weekday]} ${unit.breaks[weekday]} ${closed}`;
  const known = plans.get(key);
  if (known) return known;
  const plan = planDay(unit, date, closures);
  plans.set(key, plan);
  return plan;
}

import {
  addDays,
  DAY,
  datesBetween,
  MINUTE,
  minuteOfDay,
  WEEKDAYS,
  weekdayOf,
} from '@kickstand/domain';
import { wallTime } from '@kickstand/domain/closure';
import { overlaps, type Span } from '@kickstand/domain/scheduling/spans';
import { skippedTimes } from '@kickstand/domain/scheduling/zone-facts';
import { and, gt, lt } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { type Capacity, closures, pastCapacities } from '../../db/schema/units';
import { dayPlanOf } from '../scheduling/day-plans';
import type { Scope } from './scope';
import type { Cell } from './tally';

// Planning every day of every unit would take seconds. So each weekday is planned once, and a day's
// slots are that weekday's, less what a closure overlaps or daylight saving skips.
// All times here are wall-clock ones, as `wallTime` counts them.

const A_MONDAY = '2001-01-01';

interface Day {
  readonly date: string;
  readonly weekday: number;
  readonly span: Span;
}

/** A capacity with each weekday's slots, as times from midnight. */
interface Week extends Capacity {
  readonly slots: readonly number[][];
}

function weekOf(capacity: Capacity): Week {
  const slots = WEEKDAYS.map((_, weekday) =>
    dayPlanOf({ ...capacity, timezone: 'UTC' }, addDays(A_MONDAY, weekday), []).slots.map(
      ({ localTime }) => minuteOfDay(localTime) * MINUTE,
    ),
  );
  return { ...capacity, slots };
}

function dayOf(date: string): Day {
  const start = Date.parse(date);
  return { date, weekday: WEEKDAYS.indexOf(weekdayOf(date)), span: { start, end: start + DAY } };
}

function placesOn(day: Day, week: Week, closed: Span[], skipped: Span[]): number {
  const usual = week.active ? (week.slots[day.weekday] ?? []) : [];
  const isToday = (span: Span): boolean => overlaps(span, day.span);
  if (!closed.some(isToday) && !skipped.some(isToday)) return usual.length * week.capacityPerSlot;
  const left = usual.filter((time) => {
    const start = day.span.start + time;
    const slot = { start, end: start + week.slotMinutes * MINUTE };
    const isSkipped = skipped.some((span) => span.start <= start && start < span.end);
    return !isSkipped && !closed.some((span) => overlaps(span, slot));
  });
  return left.length * week.capacityPerSlot;
}

function groupByUnit<Row extends { unitId: string }>(rows: Row[]): Map<string, Row[]> {
  const groups = new Map<string, Row[]>();
  for (const row of rows) {
    const group = groups.get(row.unitId) ?? [];
    group.push(row);
    groups.set(row.unitId, group);
  }
  return groups;
}

/** The places that each unit offered, under the hours and capacity that it had on each day. */
export async function countSlots(db: Db, scope: Scope): Promise<Cell[]> {
  const isInPeriod = and(gt(closures.to, scope.from), lt(closures.from, `${scope.to}T24:00`));
  const [pastOf, closuresOf] = await Promise.all([
    db
      .select()
      .from(pastCapacities)
      .where(and(scope.covers(pastCapacities.unitId), gt(pastCapacities.until, scope.from)))
      .orderBy(pastCapacities.until)
      .then(groupByUnit),
    db
      .select({ unitId: closures.unitId, from: closures.from, to: closures.to })
      .from(closures)
      .where(and(scope.covers(closures.unitId), isInPeriod))
      .then(groupByUnit),
  ]);
  const periods = scope.periods.map(({ from, to }) => ({
    days: datesBetween(from, to).map(dayOf),
    span: { start: Date.parse(from), end: Date.parse(to) + DAY },
  }));
  const skippedIn: Record<string, Span[]> = {};

  return scope.units.flatMap((unit) => {
    const current = weekOf(unit);
    const past = (pastOf.get(unit.id) ?? []).map((row) => ({ ...row, week: weekOf(row.capacity) }));
    const closed = (closuresOf.get(unit.id) ?? []).map(({ from, to }) => ({
      start: wallTime(from),
      end: wallTime(to),
    }));
    return periods.map(({ days, span }, period) => {
      const closedThen = closed.filter((closure) => overlaps(closure, span));
      const slotsOffered = days.reduce((sum, day) => {
        const week = past.find(({ until }) => day.date < until)?.week ?? current;
        const zone = week.timezone;
        skippedIn[zone] ??= skippedTimes(zone, scope.from, scope.to);
        return sum + placesOn(day, week, closedThen, skippedIn[zone]);
      }, 0);
      return { unitId: unit.id, period, slotsOffered };
    });
  });
}

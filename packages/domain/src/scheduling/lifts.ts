import { MINUTE } from '../time';
import type { DayPlan } from './day-plan';
import { overlaps, peakOverlap, type Span } from './spans';

export interface Work {
  /** Epoch milliseconds. */
  readonly start: number;
  readonly durationMinutes: number;
}

/** When the work is done, pausing over breaks; undefined if closing comes first. */
function finishOf(plan: DayPlan, work: Work): number | undefined {
  let remaining = work.durationMinutes * MINUTE;
  for (const span of plan.working) {
    const from = Math.max(span.start, work.start);
    if (from + remaining <= span.end) return from + remaining;
    remaining -= Math.max(0, span.end - from);
  }
  return undefined;
}

/** The planned time on a lift. Work that outlasts the day keeps its lift until closing. */
export function liftUse(plan: DayPlan, work: Work): Span {
  const closing = plan.working.at(-1)?.end ?? work.start;
  return { start: work.start, end: finishOf(plan, work) ?? Math.max(closing, work.start) };
}

/** Work must finish by closing, unless it is longer than the whole day: that starts first thing. */
export function fitsTheDay(plan: DayPlan, work: Work): boolean {
  if (work.durationMinutes > plan.usualMinutes) return work.start === plan.slots[0]?.start;
  return finishOf(plan, work) !== undefined;
}

export function isLiftFree(lifts: number, inUse: readonly Span[], wanted: Span): boolean {
  // Counting is much quicker than finding the peak, and is nearly always enough.
  const near = inUse.length < lifts ? inUse : inUse.filter((span) => overlaps(span, wanted));
  return near.length < lifts || peakOverlap(near, wanted) < lifts;
}

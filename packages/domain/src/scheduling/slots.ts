import type { MessageCode } from '../message';
import { HOUR } from '../time';
import type { DayPlan, Slot } from './day-plan';
import { fitsTheDay, isLiftFree, liftUse, type Work } from './lifts';
import { wallClock } from './zone';

const SHORTEST_NOTICE = HOUR;
const LONGEST_NOTICE = 720 * HOUR;

/** A booking that is Scheduled or In progress. A walk-in uses a lift but takes no slot. */
export interface Job extends Work {
  readonly takesSlot: boolean;
}

export interface WorkshopDay {
  readonly plan: DayPlan;
  readonly capacityPerSlot: number;
  readonly lifts: number | null;
  readonly jobs: readonly Job[];
}

export type SlotRefusal = Extract<MessageCode, `slot_${string}`>;

/** The first and last local dates on which a slot can be booked now. */
export function bookableDates(timezone: string, now: Date): { first: string; last: string } {
  return {
    first: wallClock(now, timezone).localDate,
    last: wallClock(new Date(now.getTime() + LONGEST_NOTICE), timezone).localDate,
  };
}

function noticeRefusal(start: number, now: Date): SlotRefusal | undefined {
  const notice = start - now.getTime();
  if (notice <= SHORTEST_NOTICE) return 'slot_too_soon';
  return notice > LONGEST_NOTICE ? 'slot_too_far' : undefined;
}

/** False for a day off, and for one whose slots are all too soon or too far ahead. */
export function isTakingBookings(plan: DayPlan, now: Date): boolean {
  return plan.slots.some((slot) => noticeRefusal(slot.start, now) === undefined);
}

/** Tallies the day's jobs once, then judges any number of its slots. */
function judge(
  { plan, capacityPerSlot, lifts, jobs }: WorkshopDay,
  durationMinutes: number,
  now: Date,
): (start: number) => SlotRefusal | undefined {
  const starting = new Map<number, number>();
  for (const { start, takesSlot } of jobs) {
    if (takesSlot) starting.set(start, (starting.get(start) ?? 0) + 1);
  }
  const liftsInUse = lifts === null ? [] : jobs.map((job) => liftUse(plan, job));

  return (start) => {
    const work = { start, durationMinutes };
    const badNotice = noticeRefusal(start, now);
    if (badNotice) return badNotice;
    if (lifts !== null && !fitsTheDay(plan, work)) return 'slot_not_offered';
    if ((starting.get(start) ?? 0) >= capacityPerSlot) return 'slot_taken';
    if (lifts !== null && !isLiftFree(lifts, liftsInUse, liftUse(plan, work))) return 'slot_taken';
    return undefined;
  };
}

export function freeSlots(day: WorkshopDay, durationMinutes: number, now: Date): Slot[] {
  const refusalAt = judge(day, durationMinutes, now);
  return day.plan.slots.filter((slot) => refusalAt(slot.start) === undefined);
}

export function slotRefusal(day: WorkshopDay, work: Work, now: Date): SlotRefusal | undefined {
  if (!day.plan.slots.some((slot) => slot.start === work.start)) {
    return noticeRefusal(work.start, now) ?? 'slot_not_offered';
  }
  return judge(day, work.durationMinutes, now)(work.start);
}

/** For walk-ins, which get a warning where a booking would be refused. */
export function hasLiftFor({ plan, lifts, jobs }: WorkshopDay, work: Work): boolean {
  if (lifts === null) return true;
  const inUse = jobs.map((job) => liftUse(plan, job));
  return isLiftFree(lifts, inUse, liftUse(plan, work));
}

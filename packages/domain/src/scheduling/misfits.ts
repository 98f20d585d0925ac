import { closuresOn, wallTime } from '../closure';
import { MINUTE } from '../time';
import type { MisfitReason } from '../unit';
import { type Closure, type DayPlan, planDay, type Timetable } from './day-plan';
import { fitsTheDay } from './lifts';
import { offersService } from './offer';
import { hasLiftFor, type Job } from './slots';
import { overlaps } from './spans';

export interface UnitRules extends Timetable {
  readonly active: boolean;
  readonly capacityPerSlot: number;
  readonly lifts: number | null;
  readonly serviceTypeIds: readonly string[] | null;
}

export interface BookedJob extends Job {
  readonly serviceTypeId: string;
  readonly localDate: string;
  readonly localTime: string;
  /** False for work that is not in question, such as a job under way: it only takes up room. */
  readonly movable: boolean;
}

function reasonFor(
  unit: UnitRules,
  plan: DayPlan,
  kept: readonly Job[],
  job: BookedJob,
): MisfitReason | undefined {
  const { start } = job;
  if (!unit.active) return 'unit_inactive';
  if (!offersService(unit, { id: job.serviceTypeId, active: true })) return 'service_not_offered';
  if (!plan.slots.some((slot) => slot.start === start)) {
    const end = start + unit.slotMinutes * MINUTE;
    const isOpen = plan.working.some((span) => span.start <= start && end <= span.end);
    return isOpen ? 'off_grid' : 'closed';
  }
  if (unit.lifts !== null && !fitsTheDay(plan, job)) return 'runs_past_closing';
  const sharing = kept.filter((other) => other.takesSlot && other.start === start);
  if (sharing.length >= unit.capacityPerSlot) return 'over_capacity';
  return hasLiftFor({ ...unit, plan, jobs: kept }, job) ? undefined : 'no_lift';
}

/**
 * The bookings that could not be made under these rules: without them, all the rest fit.
 * `jobs` come in the order in which they were booked, since the first to book keeps the place.
 */
export function findMisfits<Booked extends BookedJob>(
  unit: UnitRules,
  closures: readonly Closure[],
  jobs: readonly Booked[],
): Map<Booked, MisfitReason> {
  const misfits = new Map<Booked, MisfitReason>();
  const days = new Map<string, { plan: DayPlan; kept: Job[] }>();
  for (const job of [...jobs].sort((a, b) => Number(a.movable) - Number(b.movable))) {
    const date = job.localDate;
    const day = days.get(date) ?? { plan: planDay(unit, date, closures), kept: [] };
    days.set(date, day);
    const reason = job.movable && reasonFor(unit, day.plan, day.kept, job);
    if (reason) misfits.set(job, reason);
    else day.kept.push(job);
  }
  return misfits;
}

/** What a change of rules is to blame for, leaving out what already did not fit for that reason. */
export function misfitsOfChange<Booked extends BookedJob>(
  { before, after }: { before: UnitRules; after: UnitRules },
  closures: readonly Closure[],
  jobs: readonly Booked[],
): Map<Booked, MisfitReason> {
  // Being inactive is only news when the change makes it so. Otherwise it would hide other reasons.
  const known = findMisfits({ ...before, active: true }, closures, jobs);
  const active = after.active || !before.active;
  const misfits = findMisfits({ ...after, active }, closures, jobs);
  return new Map([...misfits].filter(([job, reason]) => known.get(job) !== reason));
}

function closesSlot(closure: Closure, localStart: string, slotMinutes: number): boolean {
  const start = wallTime(localStart);
  const closed = { start: wallTime(closure.from), end: wallTime(closure.to) };
  return overlaps(closed, { start, end: start + slotMinutes * MINUTE });
}

/**
 * The bookings that each closure hits: those whose slot it overlaps and, where lifts are counted,
 * those whose work it pushes past closing or onto a lift that is taken.
 */
export function hitsOfClosures<Booked extends BookedJob, Closed extends Closure>(
  unit: UnitRules,
  closures: readonly Closed[],
  jobs: readonly Booked[],
): Map<Closed, Map<Booked, MisfitReason>> {
  const times = { ...unit, active: true, serviceTypeIds: null };
  const whenOpen = findMisfits(times, [], jobs);
  const whenClosed = findMisfits(times, closures, jobs);
  const hits = new Map(closures.map((closure) => [closure, new Map<Booked, MisfitReason>()]));
  for (const job of jobs.filter(({ movable }) => movable)) {
    const thatDay = closuresOn(closures, job.localDate) as Closed[];
    const localStart = `${job.localDate}T${job.localTime}`;
    const direct = thatDay.filter((closure) => closesSlot(closure, localStart, unit.slotMinutes));
    for (const closure of direct) hits.get(closure)?.set(job, 'closed');
    const knockOn = direct.length === 0 && !whenOpen.has(job) && whenClosed.get(job);
    if (knockOn) for (const closure of thatDay) hits.get(closure)?.set(job, knockOn);
  }
  return hits;
}

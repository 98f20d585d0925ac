import { DUE_STATES, type Reading, type ServiceInterval } from './logbook';
import { addDays, daysBetween } from './time';

/** The last time that a service was done, with the next-due that the workshop set then, if any. */
export interface LastService {
  readonly date: string;
  readonly mileageKm: number | null;
  readonly nextDueDate: string | null;
  readonly nextDueKm: number | null;
}

export interface Riding {
  readonly current: Reading;
  readonly kmPerDay: number | null;
}

export interface Due {
  readonly state: (typeof DUE_STATES)[number];
  readonly setBy: 'workshop' | 'interval';
  readonly dueDate: string | null;
  readonly dueKm: number | null;
  /** Estimated for today, and negative once passed. */
  readonly remainingKm: number | null;
  /** The earlier of `dueDate` and the day on which the bike should reach `dueKm`. */
  readonly expectedDate: string | null;
}

const SHORTEST_PACE_DAYS = 7;
const USUAL_PACE_DAYS = 180;
const FORECAST_DAYS = 3650;
const NOTICE_DAYS = 14;
const NOTICE_KM = 500;

/** Six months after 31 August is the last day of February. */
function addMonths(date: string, months: number): string {
  const day = new Date(date);
  const month = day.getUTCMonth() + months;
  const sameDay = Date.UTC(day.getUTCFullYear(), month, day.getUTCDate());
  const lastDay = Date.UTC(day.getUTCFullYear(), month + 1, 0);
  return new Date(Math.min(sameDay, lastDay)).toISOString().slice(0, 10);
}

interface Run {
  readonly reading: Reading;
  readonly next: Run | undefined;
}

/**
 * The most of these readings, oldest first, that an odometer could have shown on its way up to
 * `current`. The others are typos or placeholders.
 */
export function believableReadings(current: Reading, readings: readonly Reading[]): Reading[] {
  // For each length, the rising run that starts highest, and so can follow the most readings.
  const runs: Run[] = [];
  for (const reading of [...readings].reverse()) {
    if (reading.mileageKm > current.mileageKm || reading.date > current.date) continue;
    let length = runs.length;
    while ((runs[length - 1]?.reading.mileageKm ?? Infinity) < reading.mileageKm) length--;
    runs[length] = { reading, next: runs[length - 1] };
  }
  const believable: Reading[] = [];
  for (let run = runs.at(-1); run; run = run.next) believable.push(run.reading);
  return believable;
}

/**
 * How far the bike goes in a day, over the last half year or so. A reading above the current one
 * is a typo that was since corrected, and 0 is the last resort, as it often stands for no reading.
 */
export function ridingPace(current: Reading, readings: readonly Reading[]): number | null {
  const earlier = readings
    .map(({ date, mileageKm }) => ({
      days: daysBetween(date, current.date),
      km: current.mileageKm - mileageKm,
    }))
    .filter(({ days, km }) => days >= SHORTEST_PACE_DAYS && km >= 0)
    .sort((a, b) => a.days - b.days || a.km - b.km);
  const aboveZero = earlier.filter(({ km }) => km < current.mileageKm);
  const usable = aboveZero.length > 0 ? aboveZero : earlier;
  const span = usable.find(({ days }) => days >= USUAL_PACE_DAYS) ?? usable.at(-1);
  return span ? span.km / span.days : null;
}

function target(
  last: LastService,
  interval: ServiceInterval,
): Pick<Due, 'setBy' | 'dueDate' | 'dueKm'> {
  if (last.nextDueDate !== null || last.nextDueKm !== null) {
    return { setBy: 'workshop', dueDate: last.nextDueDate, dueKm: last.nextDueKm };
  }
  const { intervalKm, intervalMonths: months } = interval;
  return {
    setBy: 'interval',
    dueDate: months === null ? null : addMonths(last.date, months),
    dueKm: intervalKm === null || last.mileageKm === null ? null : last.mileageKm + intervalKm,
  };
}

function estimatedMileage({ current, kmPerDay }: Riding, today: string): number {
  return current.mileageKm + (kmPerDay ?? 0) * Math.max(0, daysBetween(current.date, today));
}

/** Two weeks of riding, but no more than a fifth of the interval: a short one is not always near. */
function noticeKm(intervalKm: number, kmPerDay: number | null): number {
  return Math.min(Math.max(NOTICE_KM, (kmPerDay ?? 0) * NOTICE_DAYS), intervalKm / 5);
}

/** When a service falls due, or null when nothing says. Whichever limit comes first counts. */
export function estimateDue(
  last: LastService,
  interval: ServiceInterval,
  riding: Riding,
  now: Date,
): Due | null {
  const { setBy, dueDate, dueKm } = target(last, interval);
  if (dueDate === null && dueKm === null) return null;
  const today = now.toISOString().slice(0, 10);
  const { kmPerDay } = riding;

  const daysLeft = dueDate === null ? Infinity : daysBetween(today, dueDate);
  const kmLeft = dueKm === null ? Infinity : Math.round(dueKm - estimatedMileage(riding, today));
  const ridingDays = kmPerDay ? Math.ceil(kmLeft / kmPerDay) : Infinity;
  const expectedDays = Math.min(
    daysLeft,
    Math.abs(ridingDays) > FORECAST_DAYS ? Infinity : ridingDays,
  );

  const nearInKm = dueKm !== null && kmLeft <= noticeKm(dueKm - (last.mileageKm ?? 0), kmPerDay);
  const near = nearInKm || daysLeft <= NOTICE_DAYS;
  const passed = kmLeft <= 0 || daysLeft <= 0;
  return {
    state: passed ? 'due' : near ? 'soon' : 'later',
    setBy,
    dueDate,
    dueKm,
    remainingKm: dueKm === null ? null : kmLeft,
    expectedDate: expectedDays === Infinity ? null : addDays(today, expectedDays),
  };
}

const NO_DATE = '9999-12-31';

/** Sorts the nearest first. */
export function compareDue(a: Due, b: Due): number {
  return (
    DUE_STATES.indexOf(a.state) - DUE_STATES.indexOf(b.state) ||
    (a.expectedDate ?? NO_DATE).localeCompare(b.expectedDate ?? NO_DATE) ||
    (a.remainingKm ?? Number.MAX_SAFE_INTEGER) - (b.remainingKm ?? Number.MAX_SAFE_INTEGER)
  );
}

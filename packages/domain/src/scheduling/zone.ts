import { Temporal } from 'temporal-polyfill';
import { addDays, DAY, MINUTE, timeOfDay } from '../time';

export interface WallClock {
  readonly localDate: string;
  readonly localTime: string;
}

/** An IANA name that this runtime knows. A bare offset such as `+01:00` is not one. */
export function isTimeZone(name: string): boolean {
  if (!/^[A-Za-z][\w+/-]*$/.test(name)) return false;
  try {
    Temporal.Instant.fromEpochMilliseconds(0).toZonedDateTimeISO(name);
    return true;
  } catch {
    return false;
  }
}

function askOffset(instant: number, timezone: string): number {
  const zoned = Temporal.Instant.fromEpochMilliseconds(instant).toZonedDateTimeISO(timezone);
  return zoned.offsetNanoseconds / 1e6;
}

const MOST_REMEMBERED = 50_000;
const steadyOffsets = new Map<string, number | null>();

/**
 * The zone's offset if no clock changes within a day of the instant, and otherwise null. That is
 * nearly always, and plain addition is many times quicker than asking the zone.
 */
function steadyOffset(instant: number, timezone: string): number | null {
  const day = Math.floor(instant / DAY);
  const key = `${timezone} ${day}`;
  const known = steadyOffsets.get(key);
  if (known !== undefined) return known;
  const before = askOffset((day - 1) * DAY, timezone);
  const steady = before === askOffset((day + 2) * DAY, timezone) ? before : null;
  if (steadyOffsets.size >= MOST_REMEMBERED) steadyOffsets.clear();
  steadyOffsets.set(key, steady);
  return steady;
}

export function wallClock(instant: Date, timezone: string): WallClock {
  const time = instant.getTime();
  const offset = steadyOffset(time, timezone) ?? askOffset(time, timezone);
  const local = new Date(time + offset).toISOString();
  return { localDate: local.slice(0, 10), localTime: local.slice(11, 16) };
}

/**
 * When a zone's clocks first show that time. A time that daylight saving skips falls as far
 * after the jump as it lay after the jump's start.
 */
export function instantAt(date: string, time: string, timezone: string): Date {
  const local = time === '24:00' ? `${addDays(date, 1)}T00:00` : `${date}T${time}`;
  const inUtc = Date.parse(`${local}Z`);
  const offset = steadyOffset(inUtc, timezone);
  if (offset !== null) return new Date(inUtc - offset);
  return new Date(Temporal.PlainDateTime.from(local).toZonedDateTime(timezone).epochMilliseconds);
}

/** Turns one date's minutes from midnight into instants. */
export interface DayClock {
  instantOf(minute: number): number;
  isSkipped(minute: number): boolean;
}

export function dayClock(date: string, timezone: string): DayClock {
  const midnight = instantAt(date, '00:00', timezone).getTime();
  if (steadyOffset(midnight, timezone) !== null) {
    return { instantOf: (minute) => midnight + minute * MINUTE, isSkipped: () => false };
  }
  const ask = (minute: number): Date => instantAt(date, timeOfDay(minute), timezone);
  return {
    instantOf: (minute) => ask(minute).getTime(),
    isSkipped: (minute) => wallClock(ask(minute), timezone).localTime !== timeOfDay(minute),
  };
}

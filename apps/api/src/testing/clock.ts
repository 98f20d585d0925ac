import type { Clock } from '../clock';

/** A Monday morning in Lisbon, where the fixtures' units are and which is on UTC in March. */
export const TEST_NOW = '2027-03-08T09:00:00.000Z';

export interface TestClock extends Clock {
  set(instant: string | Date): void;
  advance(ms: number): void;
}

export function fixedClock(start: string | Date = TEST_NOW): TestClock {
  let time = new Date(start).getTime();
  return {
    now: () => new Date(time),
    set(instant) {
      time = new Date(instant).getTime();
    },
    advance(ms) {
      time += ms;
    },
  };
}

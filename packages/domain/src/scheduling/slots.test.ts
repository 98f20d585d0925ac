import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { HOUR, MINUTE } from '../time';
import { planDay } from './day-plan';
import { freeSlots, hasLiftFor, slotRefusal } from './slots';

const TUESDAY = '2027-03-09';
const now = new Date('2027-03-08T09:00:00Z');
const at = (time) => Date.parse(`${TUESDAY}T${time}Z`);
const job = (time, durationMinutes, takesSlot = true) => ({
  start: at(time),
  durationMinutes,
  takesSlot,
});

function day({ slotMinutes = 60, breaks = [], closures = [], ...rest } = {}) {
  const hours = { tue: ['09:00', '17:00'] };
  const plan = planDay(
    { timezone: 'UTC', hours, breaks: { tue: breaks }, slotMinutes },
    TUESDAY,
    closures,
  );
  return { plan, capacityPerSlot: 1, lifts: null, jobs: [], ...rest };
}
const free = (workshopDay, minutes) =>
  freeSlots(workshopDay, minutes, now)
    .map((slot) => slot.localTime)
    .join(' ');

test('exactly 1 hour ahead is too soon, and exactly 720 hours ahead is allowed', () => {
  const refusalWithNotice = (ms) =>
    slotRefusal(day(), job('10:00', 60), new Date(at('10:00') - ms));
  expect([HOUR, HOUR + 1, 720 * HOUR, 720 * HOUR + 1].map(refusalWithNotice)).toEqual([
    'slot_too_soon',
    undefined,
    undefined,
    'slot_too_far',
  ]);
});

test('without lifts, only bookings that start at a time count against it', () => {
  const jobs = [job('09:00', 480), job('11:00', 60, false)];
  expect(free(day({ jobs }), 300)).toBe('10:00 11:00 12:00 13:00 14:00 15:00 16:00');
});

describe('with lifts', () => {
  const lunch = [['12:00', '13:00']];

  test('work must finish by closing', () => {
    expect(free(day({ lifts: 1, slotMinutes: 30 }), 45)).toMatch(/15:30 16:00$/);
  });

  test('work pauses over a break and keeps its lift', () => {
    const jobs = [job('11:00', 120)];
    expect(free(day({ lifts: 1, breaks: lunch, jobs }), 60)).toBe('09:00 10:00 14:00 15:00 16:00');
    expect(free(day({ lifts: 1, breaks: lunch }), 360)).toBe('09:00 10:00');
  });

  test('work must finish before an afternoon closure', () => {
    const closures = [{ from: `${TUESDAY}T12:00`, to: `${TUESDAY}T24:00` }];
    expect(free(day({ lifts: 1, closures }), 120)).toBe('09:00 10:00');
    expect(free(day({ lifts: 1, closures }), 240)).toBe('');
  });

  test('a service longer than the day starts first thing and takes the lift all day', () => {
    expect(free(day({ lifts: 1, breaks: lunch }), 421)).toBe('09:00');
    expect(free(day({ lifts: 1, jobs: [job('16:00', 60)] }), 600)).toBe('');
    expect(free(day({ lifts: 1, jobs: [job('09:00', 600)] }), 15)).toBe('');
  });

  test('jobs that follow one another share a lift', () => {
    const jobs = [job('10:00', 60), job('11:00', 60)];
    expect(free(day({ lifts: 2, jobs }), 240)).toBe('09:00 12:00 13:00');
  });

  test('a walk-in uses a lift', () => {
    const busy = day({ lifts: 1, jobs: [job('09:40', 60, false)] });
    expect(free(busy, 60)).toMatch(/^11:00/);
    expect(hasLiftFor(busy, job('10:20', 30))).toBe(false);
    expect(hasLiftFor(busy, job('10:40', 30))).toBe(true);
  });

  test('a slot is offered exactly when a minute-by-minute count finds room', () => {
    const isWorking = (time) => time < at('12:00') || (time >= at('13:00') && time < at('17:00'));
    const minutesOf = ({ start, durationMinutes }) => {
      const worked = [];
      for (
        let time = start;
        time < at('17:00') && worked.length < durationMinutes;
        time += MINUTE
      ) {
        if (isWorking(time)) worked.push(time);
      }
      return worked;
    };
    const wish = fc.record({
      slot: fc.nat(13),
      durationMinutes: fc.integer({ min: 10, max: 420 }),
    });
    const small = fc.integer({ min: 1, max: 3 });

    fc.assert(
      fc.property(
        small,
        small,
        fc.array(wish, { minLength: 12 }),
        (lifts, capacityPerSlot, wishes) => {
          const today = day({ lifts, capacityPerSlot, slotMinutes: 30, breaks: lunch });
          const inUse = new Map();
          for (const { slot, durationMinutes } of wishes) {
            const work = { start: today.plan.slots[slot].start, durationMinutes, takesSlot: true };
            const minutes = minutesOf(work);
            const hasRoom =
              minutes.length === durationMinutes &&
              minutes.every((time) => (inUse.get(time) ?? 0) < lifts) &&
              today.jobs.filter(({ start }) => start === work.start).length < capacityPerSlot;
            expect(slotRefusal(today, work, now) === undefined).toBe(hasRoom);
            if (!hasRoom) continue;
            today.jobs.push(work);
            for (const time of minutes) inUse.set(time, (inUse.get(time) ?? 0) + 1);
          }
        },
      ),
      { seed: 6, numRuns: 150 },
    );
  });
});

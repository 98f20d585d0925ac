import fc from 'fast-check';
import { expect, test } from 'vitest';
import { timeOfDay, WEEKDAYS } from '../time';
import { planDay } from './day-plan';
import { findMisfits, hitsOfClosures, misfitsOfChange } from './misfits';
import { slotRefusal } from './slots';

const DATE = '2027-03-09';
const daily = (value) => Object.fromEntries(WEEKDAYS.map((day) => [day, value]));
const before = {
  timezone: 'UTC',
  hours: daily(['08:00', '17:00']),
  breaks: {},
  slotMinutes: 60,
  capacityPerSlot: 2,
  lifts: null,
  serviceTypeIds: null,
  active: true,
};
const job = (localTime, values = {}) => ({
  localDate: DATE,
  localTime,
  start: Date.parse(`${DATE}T${localTime}Z`),
  durationMinutes: 60,
  serviceTypeId: 'oil',
  takesSlot: true,
  movable: true,
  ...values,
});
const told = (misfits) => [...misfits].map(([{ localTime }, reason]) => `${localTime} ${reason}`);
const afterChange = (change, jobs) =>
  told(misfitsOfChange({ before, after: { ...before, ...change } }, [], jobs));

test.each([
  [{ hours: daily(['08:00', '15:00']) }, ['15:00 closed']],
  [{ breaks: daily([['09:30', '10:00']]) }, ['09:00 closed']],
  [{ slotMinutes: 120 }, ['09:00 off_grid', '15:00 off_grid']],
  [{ capacityPerSlot: 1 }, ['10:00 over_capacity']],
  [{ lifts: 1 }, ['10:00 no_lift', '15:00 runs_past_closing']],
  [{ serviceTypeIds: ['oil'] }, ['09:00 service_not_offered']],
  [{ slotMinutes: 30, capacityPerSlot: 3 }, []],
])('changing %j leaves out %j', (change, expected) => {
  const jobs = [
    job('09:00', { serviceTypeId: 'tyres' }),
    job('10:00'),
    job('10:00'),
    job('15:00', { durationMinutes: 180 }),
  ];
  expect(afterChange(change, jobs)).toEqual(expected);
});

test('work under way keeps its place, and then whoever booked first', () => {
  const [first, second, underWay] = [job('10:00'), job('10:00'), job('10:00', { movable: false })];
  expect([...findMisfits(before, [], [first, second, underWay]).keys()][0]).toBe(second);
});

test('a change is not blamed for what already did not fit', () => {
  expect(afterChange({ capacityPerSlot: 5 }, [job('18:00')])).toEqual([]);
  expect(afterChange({ active: false }, [job('18:00')])).toEqual(['18:00 unit_inactive']);
});

test('a closure hits the slots that it overlaps and, with lifts, work that cannot finish', () => {
  const afternoon = { from: `${DATE}T12:30`, to: `${DATE}T24:00` };
  const jobs = [job('09:00'), job('11:00', { durationMinutes: 120 }), job('12:00')];
  const hits = (unit) => told(hitsOfClosures(unit, [afternoon], jobs).get(afternoon));

  expect(hits(before)).toEqual(['12:00 closed']);
  expect(hits({ ...before, lifts: 4 })).toEqual(['11:00 runs_past_closing', '12:00 closed']);
});

test('a misfit is exactly a booking that confirming would refuse', () => {
  const halfHour = (min, max) => fc.integer({ min, max }).map((n) => timeOfDay(n * 30));
  const rules = fc.record({
    hours: fc.tuple(halfHour(14, 20), halfHour(28, 36)).map(daily),
    breaks: fc.constantFrom({}, daily([['12:00', '13:00']])),
    slotMinutes: fc.constantFrom(30, 60, 90),
    capacityPerSlot: fc.integer({ min: 1, max: 3 }),
    lifts: fc.constantFrom(null, 1, 3),
  });
  const anyJob = fc
    .tuple(halfHour(14, 36), fc.constantFrom(30, 75, 240, 900))
    .map(([time, durationMinutes]) => job(time, { durationMinutes }));

  fc.assert(
    fc.property(rules, fc.array(anyJob, { minLength: 10, maxLength: 30 }), (change, jobs) => {
      const unit = { ...before, ...change };
      const misfits = findMisfits(unit, [], jobs);
      const day = { ...unit, plan: planDay(unit, DATE, []), jobs: [] };
      for (const booked of jobs) {
        const refusal = slotRefusal(day, booked, new Date('2027-03-01'));
        expect(misfits.has(booked)).toBe(refusal !== undefined);
        if (!refusal) day.jobs.push(booked);
      }
    }),
    { seed: 6 },
  );
});

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, DAY, MINUTE, timeOfDay, WEEKDAYS, weekdayOf } from '../time';
import { planDay } from './day-plan';

function plan(date, { open = ['09:00', '17:00'], breaks = [], closures = [], ...unit } = {}) {
  const timetable = {
    timezone: 'Europe/Lisbon',
    hours: Object.fromEntries(WEEKDAYS.map((day) => [day, open])),
    breaks: { [weekdayOf(date)]: breaks },
    slotMinutes: 60,
    ...unit,
  };
  return planDay(timetable, date, closures);
}
const times = ({ slots }) => slots.map((slot) => slot.localTime).join(' ');
const utcOf = ({ slots }, time) =>
  new Date(slots.find((slot) => slot.localTime === time).start).toISOString();

test('a slot ends by closing time, which may be midnight', () => {
  expect(times(plan('2027-03-09', { open: ['09:00', '11:30'] }))).toBe('09:00 10:00');
  expect(times(plan('2027-03-09', { open: ['22:00', '24:00'] }))).toBe('22:00 23:00');
});

test('10:00 in New York moves by an hour in UTC when daylight saving ends', () => {
  const timezone = 'America/New_York';
  expect(utcOf(plan('2027-11-05', { timezone }), '10:00')).toBe('2027-11-05T14:00:00.000Z');
  expect(utcOf(plan('2027-11-08', { timezone }), '10:00')).toBe('2027-11-08T15:00:00.000Z');
});

test('a skipped time is not offered, and a repeated one is offered the first time round', () => {
  const night = { timezone: 'America/New_York', open: ['00:00', '04:00'] };
  expect(times(plan('2027-03-14', night))).toBe('00:00 01:00 03:00');
  expect(times(plan('2027-11-07', night))).toBe('00:00 01:00 02:00 03:00');
  expect(utcOf(plan('2027-11-07', night), '01:00')).toBe('2027-11-07T05:00:00.000Z');
});

test('breaks and closures remove the slots that they overlap without shifting the rest', () => {
  const breaks = [['12:30', '13:15']];
  expect(times(plan('2027-03-09', { breaks }))).toBe('09:00 10:00 11:00 14:00 15:00 16:00');

  const closures = [{ from: '2027-03-09T14:30', to: '2027-03-11T10:00' }];
  expect(times(plan('2027-03-09', { closures }))).toBe('09:00 10:00 11:00 12:00 13:00');
  expect(times(plan('2027-03-10', { closures }))).toBe('');
  expect(times(plan('2027-03-11', { closures }))).toBe('10:00 11:00 12:00 13:00 14:00 15:00 16:00');
});

// Zones that change at midnight, by half an hour, on odd offsets, backwards in summer, or never.
const CLOCK_CHANGES = {
  'America/New_York': ['2027-03-14', '2027-11-07'],
  'Europe/Lisbon': ['2027-03-28', '2027-10-31'],
  'America/Santiago': ['2027-04-04', '2027-09-05'],
  'America/Havana': ['2027-03-14', '2027-11-07'],
  'Australia/Lord_Howe': ['2027-04-04', '2027-10-03'],
  'Pacific/Chatham': ['2027-04-04', '2027-09-26'],
  'Africa/Casablanca': ['2026-02-15', '2026-03-22'],
  'Asia/Kathmandu': ['2027-06-01'],
  'Pacific/Kiritimati': ['2027-12-31'],
};

/** The first instant at which a clock shows each quarter of an hour, found by watching it tick. */
function watchClock(date, timeZone) {
  const clock = new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'short' });
  const firstSeen = new Map();
  for (let at = Date.parse(date) - DAY; at < Date.parse(date) + 2 * DAY; at += 15 * MINUTE) {
    const shown = clock.format(at);
    if (!firstSeen.has(shown)) firstSeen.set(shown, at);
  }
  return (time) => firstSeen.get(`${date} ${time}`);
}

test('slots agree with a wall clock in any zone, on and around the days that it changes', () => {
  const changes = Object.entries(CLOCK_CHANGES).flatMap(([zone, dates]) =>
    dates.map((date) => [zone, date]),
  );
  const quarters = (min, max) => fc.integer({ min, max }).map((count) => count * 15);
  fc.assert(
    fc.property(
      fc.constantFrom(...changes),
      fc.integer({ min: -2, max: 2 }),
      fc.record({ opens: quarters(0, 12), closes: quarters(84, 96), slotMinutes: quarters(1, 8) }),
      ([timezone, changeDate], shift, { opens, closes, slotMinutes }) => {
        const date = addDays(changeDate, shift);
        const instantOf = watchClock(date, timezone);
        const expected = [];
        for (let minute = opens; minute + slotMinutes <= closes; minute += slotMinutes) {
          const localTime = timeOfDay(minute);
          if (instantOf(localTime)) expected.push({ localTime, start: instantOf(localTime) });
        }
        const open = [timeOfDay(opens), timeOfDay(closes)];
        expect(plan(date, { timezone, slotMinutes, open }).slots).toEqual(expected);
      },
    ),
    { seed: 5, numRuns: 500 },
  );
});

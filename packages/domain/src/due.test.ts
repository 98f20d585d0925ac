import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { believableReadings, compareDue, estimateDue, ridingPace } from './due';

const now = new Date('2027-02-20T12:00:00Z');
const last = { date: '2026-08-31', mileageKm: 3000, nextDueDate: null, nextDueKm: null };
const every = (intervalKm, intervalMonths) => ({ intervalKm, intervalMonths });
const at = (mileageKm, kmPerDay, date = '2027-02-20') => ({
  current: { date, mileageKm },
  kmPerDay,
});

describe('the riding pace', () => {
  const current = { date: '2027-01-01', mileageKm: 20_000 };

  test('follows the last half year, not the whole life', () => {
    const readings = [
      { date: '2015-01-01', mileageKm: 0 },
      { date: '2026-06-15', mileageKm: 14_000 },
      { date: '2026-12-20', mileageKm: 19_990 },
    ];
    expect(ridingPace(current, readings)).toBe(30);
  });

  test('starts from 0 only for want of another reading', () => {
    const zero = { date: '2026-06-15', mileageKm: 0 };
    expect(ridingPace(current, [zero, { date: '2026-12-22', mileageKm: 19_800 }])).toBe(20);
    expect(ridingPace(current, [zero])).toBe(100);
  });

  test.each([
    [
      [17_700, 0, 19_800],
      [17_700, 19_800],
    ],
    [
      [1000, 19_000, 2000, 3000],
      [1000, 2000, 3000],
    ],
    [
      [9000, 9000, 150_000, 90],
      [9000, 9000],
    ],
  ])('of the readings %j, rests on %j', (all, believed) => {
    const readings = all.map((mileageKm, month) => ({ date: `2026-0${month + 1}-01`, mileageKm }));
    expect(believableReadings(current, readings).map(({ mileageKm }) => mileageKm)).toEqual(
      believed,
    );
  });

  test('is unknown from readings under a week apart, or from a corrected typo', () => {
    expect(ridingPace(current, [{ date: '2026-12-30', mileageKm: 19_000 }])).toBeNull();
    expect(ridingPace(current, [{ date: '2026-06-01', mileageKm: 150_000 }])).toBeNull();
  });
});

describe('what is due', () => {
  test('is estimated from the pace', () => {
    expect(estimateDue(last, every(6000, 12), at(8400, 30), now)).toEqual({
      state: 'later',
      setBy: 'interval',
      dueKm: 9000,
      dueDate: '2027-08-31',
      remainingKm: 600,
      expectedDate: '2027-03-12',
    });
  });

  test('counts the riding since the last reading', () => {
    const due = estimateDue(last, every(6000, null), at(8400, 30, '2027-02-10'), now);
    expect(due).toMatchObject({ state: 'soon', remainingKm: 300, expectedDate: '2027-03-02' });
  });

  test('goes by the months when they end first, within a shorter month', () => {
    const due = estimateDue(last, every(6000, 6), at(3500, 1), now);
    expect(due).toMatchObject({ state: 'soon', expectedDate: '2027-02-28' });
  });

  test('has no date without a pace, and no distance without a last mileage', () => {
    expect(estimateDue(last, every(6000, null), at(8400, null), now)?.expectedDate).toBeNull();
    expect(
      estimateDue({ ...last, mileageKm: null }, every(6000, null), at(8400, 30), now),
    ).toBeNull();
  });

  test("takes the workshop's word over the interval", () => {
    const due = estimateDue({ ...last, nextDueKm: 15_000 }, every(1000, 1), at(8400, null), now);
    expect(due).toMatchObject({ setBy: 'workshop', state: 'later', dueKm: 15_000, dueDate: null });
  });

  test('is not near straight after a service with a short interval', () => {
    expect(estimateDue(last, every(500, null), at(3000, 80), now)?.state).toBe('later');
  });

  test('only comes nearer as days pass and the bike is ridden', () => {
    const km = fc.integer({ min: 0, max: 20_000 });
    const interval = fc.record({
      intervalKm: fc.integer({ min: 1, max: 30_000 }),
      intervalMonths: fc.option(fc.integer({ min: 1, max: 60 })),
    });
    const pace = fc.option(fc.integer({ min: 0, max: 300 }));
    fc.assert(
      fc.property(interval, pace, km, km, fc.nat(900), (rule, kmPerDay, ridden, more, days) => {
        const later = new Date(now.getTime() + days * 86_400_000);
        const before = estimateDue(last, rule, at(3000 + ridden, kmPerDay), now);
        const after = estimateDue(last, rule, at(3000 + ridden + more, kmPerDay), later);
        const states = ['later', 'soon', 'due'];
        expect(states.indexOf(after.state)).toBeGreaterThanOrEqual(states.indexOf(before.state));
        expect(after.remainingKm).toBeLessThanOrEqual(before.remainingKm);
        if (after.dueDate) expect(after.expectedDate <= after.dueDate).toBe(true);
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  test('sorts the nearest first', () => {
    const dues = [9000, 1000, 5500, 7000].map((km) =>
      estimateDue(last, every(km, null), at(8400, null), now),
    );
    expect(dues.sort(compareDue).map((due) => due.dueKm)).toEqual([4000, 8500, 10_000, 12_000]);
  });
});

import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  fromKilometres,
  isSurprisingJump,
  mileageRefusal,
  parseMileage,
  readingInKm,
} from './mileage';

test.each(['8400', '8,400', '8.400', '8 400', '8\u202f400', '8400 km', ' 8.400KM '])(
  '"%s" is 8400',
  (typed) => expect(parseMileage(typed)).toBe(8400),
);

test.each(['8400.5', '8,4', '84.00', '0.400', '8,400.000', '8e3', 'km', ''])(
  '"%s" is not a whole number',
  (typed) => expect(parseMileage(typed)).toBeNaN(),
);

test('whole miles read back exactly', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 621_370 }), (miles) => {
      expect(fromKilometres(readingInKm(miles, 'mi'), 'mi')).toBe(miles);
    }),
    { seed: 1, numRuns: 2000, examples: [[10_001]] },
  );
});

test('retyping the miles on display never lowers the reading', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 999_999 }), (km) => {
      expect(readingInKm(fromKilometres(km, 'mi'), 'mi', km)).toBe(km);
    }),
    { seed: 2, numRuns: 2000 },
  );
});

test('a lower reading is refused in the bike’s own unit', () => {
  const recorded = { mileageKm: 16_095, distanceUnit: 'mi' };
  expect(mileageRefusal(16_095, recorded)).toBeUndefined();
  expect(mileageRefusal(16_094, recorded).values).toEqual({ last: 10_001, distanceUnit: 'mi' });
});

test('only more than 20,000 km above the last reading is surprising', () => {
  expect([28_500, 28_501, 85_000].map((km) => isSurprisingJump(km, 8500))).toEqual([
    false,
    true,
    true,
  ]);
});

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { amountAsDecimal, MAX_AMOUNT_MINOR, parseAmount } from './money';

test.each([
  ['120', 'EUR', 12_000],
  ['139,25', 'EUR', 13_925],
  ['19.9', 'EUR', 1990],
  ['.5', 'USD', 50],
  ['$1,234.50', 'USD', 123_450],
  ['R$ 1.234,50', 'BRL', 123_450],
  ['1 234,50 €', 'EUR', 123_450],
  ['1.234', 'EUR', 123_400],
  ['12,000', 'JPY', 12_000],
  ['1.234', 'KWD', 1234],
])('%s in %s is %i minor units', (typed, currency, minor) => {
  expect(parseAmount(typed, currency)).toBe(minor);
});

test.each(['', '€', '-5', '1.2.3', '12.3456', '0.125', '1.234.56', '1e3', '2k', 'ten'])(
  '"%s" is not an amount',
  (typed) => expect(parseAmount(typed, 'EUR')).toBeNaN(),
);

test('an amount survives being written and read', () => {
  const amounts = fc.integer({ min: 0, max: MAX_AMOUNT_MINOR });
  fc.assert(
    fc.property(amounts, fc.constantFrom('EUR', 'JPY', 'KWD'), (minor, currency) => {
      expect(parseAmount(amountAsDecimal(minor, currency), currency)).toBe(minor);
    }),
    { seed: 3, numRuns: 1000 },
  );
});

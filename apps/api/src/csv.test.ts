import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { unguardCell, writeCsv } from './csv';

const readBack = (text: string): string => parse(writeCsv([[text, 1]]), { bom: true })[0][0];

test.each(['=1+1', '+55 11', '-2', '@SUM(A1)', '＝1', '\t=1', '\r=1'])(
  '%j is written as text, not as a formula',
  (text) => {
    expect(readBack(text)).toBe(`'${text}`);
  },
);

test('numbers stay numbers and a missing value is an empty cell', () => {
  expect(writeCsv([['a "b"', -1.5, null]])).toBe('\uFEFF"a ""b""",-1.5,\r\n');
});

test('any text reads back as it was written', () => {
  const awkward = fc.string({ unit: fc.constantFrom(...`'=+-@",;\n a`) });
  fc.assert(
    fc.property(awkward, (text) => unguardCell(readBack(text)) === text),
    { seed: 1, numRuns: 500 },
  );
});

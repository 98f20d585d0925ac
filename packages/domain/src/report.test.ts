import { expect, test } from 'vitest';
import { isPartial, reportFileName } from './report';

const MARCH = { from: '2027-03-01', to: '2027-03-31' };

test('a week or month is partial when either end is cut off', () => {
  expect(isPartial(MARCH, 'month')).toBe(false);
  expect(isPartial({ ...MARCH, from: '2027-03-02' }, 'month')).toBe(true);
  expect(isPartial({ ...MARCH, to: '2027-03-07' }, 'week')).toBe(false);
  expect(isPartial({ ...MARCH, to: '2027-03-06' }, 'week')).toBe(true);
});

test('an export is named after its unit', () => {
  expect(reportFileName('units', MARCH)).toBe('report-units-2027-03-01-2027-03-31.csv');
  expect(reportFileName('units', MARCH, '"São João"/2')).toMatch(/^report-sao-joao-2-units-2027/);
});

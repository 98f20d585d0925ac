import { describeDue } from './due';
import { createFormat } from './format';

const format = createFormat('en-GB', 'Europe/Lisbon');
const oil = {
  serviceName: 'Oil change',
  state: 'later',
  remainingKm: null,
  dueDate: null,
  expectedDate: null,
};

test.each([
  [
    { remainingKm: 604, expectedDate: '2027-03-12' },
    'km',
    'Oil change in about 600\u00a0km, around 12 March',
  ],
  [{ remainingKm: 5432 }, 'mi', 'Oil change in about 3,400\u00a0mi'],
  [{ dueDate: '2028-03-12', expectedDate: '2028-03-12' }, 'km', 'Oil change around 12 Mar 2028'],
  [
    { remainingKm: 5000, dueDate: '2027-03-12', expectedDate: '2027-03-12' },
    'km',
    'Oil change by 12 March, or in about 5,000\u00a0km',
  ],
  [{ state: 'due', remainingKm: -200 }, 'km', 'Oil change is due now'],
])('%j in %s reads “%s”', (due, unit, words) => {
  expect(describeDue({ ...oil, ...due }, unit, '2027-02-20', format)).toBe(words);
});

import { parseTime } from './parse-time';

test.each([
  ['8', '08:00'],
  ['830', '08:30'],
  ['1730', '17:30'],
  [' 8.30 ', '08:30'],
  ['8h30', '08:30'],
  ['8h', '08:00'],
  ['5 pm', '17:00'],
  ['12:15 AM', '00:15'],
  ['24', '24:00'],
])('"%s" is %s', (typed, time) => {
  expect(parseTime(typed)).toBe(time);
});

test.each(['8:3', '17 am', 'noon', '08:000'])('"%s" is left for the schema to refuse', (typed) => {
  expect(parseTime(typed)).toBe(typed);
});

import * as v from 'valibot';
import { expect, test } from 'vitest';
import {
  dateField,
  emailField,
  instantField,
  line,
  localDateTimeField,
  optionalPhoneField,
} from './fields';
import { hoursField } from './hours';
import { messageOf } from './message';
import { plateAsTyped, plateField, yearField } from './motorcycle';
import { commentField } from './rating';

/** The clean value, or the code of the first complaint. */
function read(schema, input) {
  const result = v.safeParse(schema, input, { abortPipeEarly: true });
  return result.success ? result.output : { refused: messageOf(result.issues[0]).code };
}

test.each([
  ['a plate', plateField, ' abc1d23 ', 'ABC1D23'],
  ['a plate with hyphens', plateField, 'aa-12-bb', 'AA-12-BB'],
  ['an e-mail address', emailField, ' Rita+Moto@Example.COM ', 'rita+moto@example.com'],
  ['a pasted name', line(20), 'Rita\n\tMoreira ', 'Rita Moreira'],
  ['a blank comment', commentField, '  ', null],
  ['500 family emoji', commentField, '👨‍👩‍👧‍👦'.repeat(500), '👨‍👩‍👧‍👦'.repeat(500)],
  ['a phone number', optionalPhoneField, '+55 (11) 91234-5678', '+55 (11) 91234-5678'],
  ['a leap day', dateField, '2028-02-29', '2028-02-29'],
  ['the end of a day', localDateTimeField, '2027-12-25T24:00', '2027-12-25T24:00'],
  ['an offset', instantField, '2027-03-09T07:00:00-03:00', new Date('2027-03-09T10:00:00Z')],
])('reads %s', (_, schema, input, clean) => {
  expect(read(schema, input)).toEqual(clean);
});

test.each([
  ['a short plate', plateField, 'AB12', 'plate_format'],
  ['a long plate', plateField, 'ABCDE123456', 'plate_format'],
  ['a plate with a space', plateField, 'ABC 1234', 'plate_format'],
  ['a plate that only upper-casing makes Latin', plateField, 'STRAßE', 'plate_format'],
  ['501 characters', commentField, 'a'.repeat(501), 'too_long'],
  ['one endless character', commentField, `a${'\u0301'.repeat(20_000)}`, 'too_long'],
  ['NUL', line(20), 'a\0b', 'control_characters'],
  ['half a surrogate pair', line(20), 'a\ud83d', 'control_characters'],
  ['a missing name', line(20), undefined, 'required'],
  ['a number for a name', line(20), 7, 'invalid'],
  ['letters for a phone', optionalPhoneField, 'call me', 'phone_format'],
  ['30 February', dateField, '2027-02-30', 'date_format'],
  ['30 February at noon', instantField, '2027-02-30T12:00:00Z', 'instant_format'],
  ['a time with no offset', instantField, '2027-03-09T10:00:00', 'instant_format'],
  ['closing at opening', hoursField, { mon: ['09:00', '09:00'] }, 'closes_before_opening'],
  ['closing after midnight', hoursField, { mon: ['09:00', '24:30'] }, 'time_format'],
  ['a misspelt weekday', hoursField, { monday: ['09:00', '17:00'] }, 'invalid'],
])('refuses %s', (_, schema, input, code) => {
  expect(read(schema, input)).toEqual({ refused: code });
});

test('the model year runs from 1950 to next year', () => {
  const year = yearField(new Date('2027-03-08T09:00:00Z'));
  expect([1950, 2028].map((value) => read(year, value))).toEqual([1950, 2028]);
  for (const value of [1900, 1949, 2029]) {
    expect(messageOf(v.safeParse(year, value).issues[0])).toEqual({
      code: 'year_range',
      values: { min: 1950, max: 2028 },
    });
  }
});

test('the plate field upper-cases and drops spaces while typing', () => {
  expect(plateAsTyped(' abc 1d23')).toBe('ABC1D23');
});

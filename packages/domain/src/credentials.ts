import * as v from 'valibot';
import { characterCount, type Field } from './fields';
import { invalid } from './message';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
export const CODE_LENGTH = 6;
export const CODE_MINUTES = 10;

/** What a person types to delete their account, in every language. */
export const DELETE_CONFIRMATION = 'DELETE';

const tooLong = invalid('too_long', { max: MAX_PASSWORD_LENGTH });

/** A password as typed. It is never trimmed: a space is a character like any other. */
export const passwordField: Field<string> = v.pipe(
  v.string(),
  v.nonEmpty(invalid('required')),
  v.check((value) => characterCount(value) <= MAX_PASSWORD_LENGTH, tooLong),
);

/** The API also refuses common passwords, whose list is too large for the app. */
export const newPasswordField: Field<string> = v.pipe(
  passwordField,
  v.check(
    (value) => characterCount(value) >= MIN_PASSWORD_LENGTH,
    invalid('password_too_short', { min: MIN_PASSWORD_LENGTH }),
  ),
);

/** Takes `123 456` and `123-456` too. */
export const codeField: Field<string> = v.pipe(
  v.string(),
  v.transform((value) => value.replace(/[\s-]/g, '')),
  v.regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), invalid('code_format')),
);

export const deleteConfirmationField: Field<string> = v.pipe(
  v.string(),
  v.trim(),
  v.value(DELETE_CONFIRMATION, invalid('confirmation_wrong', { word: DELETE_CONFIRMATION })),
);

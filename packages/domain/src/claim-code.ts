import * as v from 'valibot';
import type { Field } from './fields';
import { invalid } from './message';

/** Crockford's base 32, which has no letter that could be taken for a digit. */
export const CLAIM_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
/** At 5 bits a character, 60 bits. */
export const CLAIM_CODE_LENGTH = 12;
export const CLAIM_CODE_DAYS = 90;

/** Takes a code as it is read off paper: in any case, with any spacing, O for 0 and I or L for 1. */
export const claimCodeField: Field<string> = v.pipe(
  v.string(),
  v.transform((typed) =>
    typed
      .toUpperCase()
      .replace(/[\s\p{Pd}]/gu, '')
      .replace(/O/g, '0')
      .replace(/[IL]/g, '1'),
  ),
  v.regex(
    new RegExp(`^[${CLAIM_ALPHABET}]{${CLAIM_CODE_LENGTH}}$`),
    invalid('claim_code_format', { length: CLAIM_CODE_LENGTH }),
  ),
);

export function claimCodeInGroups(code: string): string {
  return code.replace(/(.{4})(?!$)/g, '$1-');
}

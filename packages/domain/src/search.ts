import * as v from 'valibot';
import { type Field, line } from './fields';
import { invalid } from './message';

export const MIN_SEARCH_LENGTH = 3;

/** Fewer letters and digits than this match nearly everything, and no index helps to find them. */
export function isSearchable(typed: string): boolean {
  return (typed.match(/[\p{L}\p{N}]/gu)?.length ?? 0) >= MIN_SEARCH_LENGTH;
}

/** The protocol that the text is the whole of, however it was spaced, or undefined. */
export function readProtocol(typed: string): string | undefined {
  const [, date, sequence] = typed.replace(/[\s-]/g, '').match(/^MNT(\d{6})(\d{4,})$/i) ?? [];
  return date && `MNT-${date}-${sequence}`;
}

/** The end of a phone number, which is the same with or without a country's or a trunk prefix. */
export const PHONE_TAIL_DIGITS = 8;

/** A number with more digits than a protocol is a phone's, with some prefix. */
function withoutDiallingPrefix(typed: string): string {
  const digits = typed.replace(/[\s()+.-]/g, '');
  return /^\d{11,}$/.test(digits) ? digits.slice(-PHONE_TAIL_DIGITS) : typed;
}

export const searchField: Field<string> = v.pipe(
  line(254),
  v.check(isSearchable, invalid('search_too_short', { min: MIN_SEARCH_LENGTH })),
  v.transform(withoutDiallingPrefix),
);

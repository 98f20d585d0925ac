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

export const searchField: Field<string> = v.pipe(
  line(254),
  v.check(isSearchable, invalid('search_too_short', { min: MIN_SEARCH_LENGTH })),
);

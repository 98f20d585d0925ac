import * as v from 'valibot';
import { type Field, line } from './fields';
import { invalid } from './message';

export const MIN_SEARCH_LENGTH = 3;

/** Fewer letters and digits than this match nearly everything, and no index helps to find them. */
export function isSearchable(typed: string): boolean {
  return (typed.match(/[\p{L}\p{N}]/gu)?.length ?? 0) >= MIN_SEARCH_LENGTH;
}

export const searchField: Field<string> = v.pipe(
  line(254),
  v.check(isSearchable, invalid('search_too_short', { min: MIN_SEARCH_LENGTH })),
);

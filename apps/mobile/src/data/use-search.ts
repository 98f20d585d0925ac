import { isSearchable } from '@kickstand/domain/search';
import { keepPreviousData, type UseQueryResult, useQuery } from '@tanstack/react-query';
import { transient } from './core/cache';

const TYPING_PAUSE = 120;

/** Searches once typing pauses, showing the last results meanwhile. Too short a text has none. */
export function useSearch<Found>(
  queryKey: readonly unknown[],
  typed: string,
  search: (text: string, signal: AbortSignal) => Promise<Found>,
): UseQueryResult<Found> {
  const text = typed.trim();
  const enabled = isSearchable(text);
  return useQuery({
    ...transient,
    enabled,
    queryKey: [...queryKey, text],
    placeholderData: enabled ? keepPreviousData : undefined,
    async queryFn({ signal }) {
      // The next letter cancels this query, and with it a request that has not yet left.
      await new Promise((resolve) => setTimeout(resolve, TYPING_PAUSE));
      return search(text, signal);
    },
  });
}

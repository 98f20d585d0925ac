import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

type SavedQuery = DehydratedState['queries'][number];

const MOST_PAGES = 10;

function isPaged(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function firstPages(data: unknown): unknown {
  if (!isPaged(data)) return data;
  const { pages, pageParams } = data;
  return { pages: pages.slice(0, MOST_PAGES), pageParams: pageParams.slice(0, MOST_PAGES) };
}

/** The last good data, without the failure or the fetch that came after it. */
function settled({ promise: _, ...query }: SavedQuery): SavedQuery {
  const state: SavedQuery['state'] = {
    ...query.state,
    data: firstPages(query.state.data),
    status: 'success',
    fetchStatus: 'idle',
    error: null,
    fetchFailureReason: null,
    isInvalidated: true,
  };
  return { ...query, state };
}

/** The cache as text of at most about `maxLength`. What was fetched longest ago is left out first. */
export function serializeCache(client: PersistedClient, maxLength: number): string {
  let room = maxLength;
  const queries = client.clientState.queries
    .map(settled)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => {
      const { length } = JSON.stringify(query);
      if (length > room) return false;
      room -= length;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

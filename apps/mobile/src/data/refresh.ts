import { type Query, type QueryClient, useQueryClient } from '@tanstack/react-query';

/** The queries that a change to a booking may have made wrong, by the start of their key. */
const LIVE_KEYS: readonly unknown[] = ['bookings', 'motorcycles', 'workshop', 'notices', 'slots'];
/** How often a booking's own screen asks, and every screen while there is no stream. */
export const POLL_MS = 15_000;
/** One slow read may hold back the next refresh for this long. */
const LONGEST_WAIT = 2_000;

const refreshers = new WeakMap<QueryClient, () => void>();

/** Reads again whatever shows bookings. The first call is acted on at once, a burst as one more. */
export function useRefresh(): () => void {
  const cache = useQueryClient();
  const refresh = refreshers.get(cache) ?? createRefresh(cache);
  refreshers.set(cache, refresh);
  return refresh;
}

function createRefresh(cache: QueryClient): () => void {
  let running = false;
  let calledAgain = false;

  async function refresh(): Promise<void> {
    calledAgain = running;
    if (running) return;
    running = true;
    await new Promise((resolve) => {
      const timer = setTimeout(resolve, LONGEST_WAIT);
      void invalidate(cache).finally(() => resolve(clearTimeout(timer)));
    });
    running = false;
    if (calledAgain) void refresh();
  }

  return () => void refresh();
}

async function invalidate(cache: QueryClient): Promise<void> {
  const predicate = ({ queryKey }: Query): boolean => LIVE_KEYS.includes(queryKey[0]);
  const firstReads = cache
    .getQueryCache()
    .findAll({ predicate, fetchStatus: 'fetching' })
    .filter(({ state }) => state.data === undefined);
  await cache.invalidateQueries({ predicate });
  // A first read is waited for, not restarted, and its answer may predate the change.
  await cache.invalidateQueries({ predicate: (query) => firstReads.includes(query) });
}

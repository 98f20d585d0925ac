import type { User } from '@kickstand/contract';
import { MINUTE } from '@kickstand/domain';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryCache, QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';
import { i18n } from '../../i18n/i18n';
import { MAX_ENTRY_LENGTH, textStorage } from '../../platform/storage';
import { toast } from '../../platform/toast';
import { cacheKeyOf, NOBODY } from './account-data';
import { failureOf, isWorthRetrying } from './failure';
import { currentUser } from './session';
import { serializeCache } from './snapshot';

/** Raise this when a release changes the shape of a reply, so that saved copies are dropped. */
const FORMAT = 2;

/** Spread into a query whose answer is useless later, such as free times or a search. */
export const transient = { meta: { transient: true }, gcTime: MINUTE, staleTime: 0 };

/** Spread into an infinite query over one of the API's paged lists. */
export const paged = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { nextCursor: string | null }) => page.nextCursor ?? undefined,
};

/** Whose cache it is. What someone could see in one role or unit is not theirs in the next. */
export function scopeOf(user: User | null): string {
  return user ? `${user.id} ${user.role} ${user.unitId}` : NOBODY;
}

function createQueryCache(): QueryCache {
  // A poll that keeps failing gets one toast, not one each time.
  const failing = new WeakSet<object>();
  return new QueryCache({
    onSuccess: (_, query) => failing.delete(query),
    onError(error, query) {
      if (failureOf(error)?.kind !== 'server' || failing.has(query) || !query.isActive()) return;
      failing.add(query);
      const run = (): void => void query.fetch().catch(() => undefined);
      toast.error(error.message, { label: i18n.t('retry'), run });
    },
  });
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: createQueryCache(),
    defaultOptions: {
      queries: {
        // A finite time of weeks would overflow the timer and evict at once.
        gcTime: Number.POSITIVE_INFINITY,
        retry: (failures, error) => failures < 1 && isWorthRetrying(error),
      },
      // Never paused, so never queued to fire later.
      mutations: { networkMode: 'always' },
    },
  });
}

export function persistenceFor(
  user: User | null,
): PersistQueryClientProviderProps['persistOptions'] {
  const scope = scopeOf(user);
  const persister = createAsyncStoragePersister({
    key: cacheKeyOf(user?.id ?? NOBODY),
    throttleTime: 250,
    serialize: (client) => serializeCache(client, MAX_ENTRY_LENGTH),
    storage: user && {
      getItem: (key) => textStorage.getItem(key),
      removeItem: (key) => textStorage.removeItem(key),
      // A throttled save may come due after the sign-out that wiped this entry.
      setItem: (key, text) => scope === scopeOf(currentUser()) && textStorage.setItem(key, text),
    },
  });
  return {
    persister,
    buster: `${FORMAT} ${scope}`,
    maxAge: Number.POSITIVE_INFINITY,
    dehydrateOptions: {
      // By default one failed refetch would drop the data from the saved copy.
      shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && !meta?.transient,
      shouldDehydrateMutation: () => false,
    },
  };
}

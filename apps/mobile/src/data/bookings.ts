import type { Booking, BookingDetail, QueryOf, ReplyOf } from '@kickstand/contract';
import {
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { api } from './core/api';
import { paged } from './core/cache';
import { POLL_MS } from './refresh';

type History = InfiniteData<ReplyOf<'listBookings'>, string | undefined>;
type Filter = QueryOf<'listBookings'>;

const historyKey = ['bookings', 'history'] as const;

function bookingQuery(id: string): {
  queryKey: string[];
  queryFn(context: { signal: AbortSignal }): Promise<BookingDetail>;
} {
  return {
    queryKey: ['bookings', id],
    queryFn: ({ signal }) => api.getBooking({ params: { id }, signal }),
  };
}

export function useBooking(id: string): UseQueryResult<BookingDetail> {
  return useQuery({ ...bookingQuery(id), refetchInterval: POLL_MS });
}

/** Saves a booking's detail for offline reading before anyone opens it. */
export function useKeepBookings(ids: readonly string[]): void {
  const cache = useQueryClient();
  const wanted = ids.join();
  useEffect(() => {
    for (const id of wanted.split(',').filter(Boolean)) {
      void cache.prefetchQuery({ ...bookingQuery(id), staleTime: Number.POSITIVE_INFINITY });
    }
  }, [cache, wanted]);
}

/** History's copy of a booking, to show until its detail comes, or offline in its place. */
export function useListedBooking(id: string): Booking | undefined {
  return useQueryClient()
    .getQueriesData<History>({ queryKey: historyKey })
    .flatMap(([, history]) => history?.pages.flatMap((page) => page.items) ?? [])
    .find((booking) => booking.id === id);
}

/** What the unfiltered history says of a filter, unless its missing pages could hold everything. */
function narrowed(
  all: History | undefined,
  { motorcycleId, status, limit }: Filter,
): History | undefined {
  const items = all?.pages
    .flatMap((page) => page.items)
    .filter(
      (booking) =>
        (motorcycleId ?? booking.motorcycleId) === booking.motorcycleId &&
        (status ?? booking.status) === booking.status,
    );
  if (!items || (items.length === 0 && all?.pages.at(-1)?.nextCursor)) return undefined;
  return {
    pages: [{ items: items.slice(0, Number(limit ?? items.length)), nextCursor: null }],
    pageParams: [undefined],
  };
}

export function useHistory(
  filter: Filter,
): UseInfiniteQueryResult<InfiniteData<ReplyOf<'listBookings'>>> {
  const all = useQueryClient().getQueryState<History>([...historyKey, {}]);
  return useInfiniteQuery({
    ...paged,
    queryKey: [...historyKey, filter],
    queryFn: ({ pageParam: cursor, signal }) =>
      api.listBookings({ query: { ...filter, cursor }, signal }),
    initialData: () => narrowed(all?.data, filter),
    initialDataUpdatedAt: all?.dataUpdatedAt,
  });
}

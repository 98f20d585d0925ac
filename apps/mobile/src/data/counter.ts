import type { BodyOf, Customer, ReplyOf } from '@kickstand/contract';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { api } from './core/api';
import { transient } from './core/cache';
import { sendOnce } from './core/send-once';
import { useRefresh } from './refresh';
import { useSearch } from './use-search';

export function useCustomers(id: string, typed: string): UseQueryResult<Customer[]> {
  return useSearch(
    ['customers', id],
    typed,
    async (q, signal) => (await api.findCustomers({ params: { id }, query: { q }, signal })).items,
  );
}

export function useIsLiftFree(id: string, serviceTypeId: string): boolean | undefined {
  return useQuery({
    ...transient,
    queryKey: ['slots', id, 'lifts', serviceTypeId],
    queryFn: ({ signal }) => api.checkLifts({ params: { id }, query: { serviceTypeId }, signal }),
  }).data?.liftFree;
}

export function useBookAtCounter(
  id: string,
): (body: BodyOf<'bookAtCounter'>) => Promise<ReplyOf<'bookAtCounter'>> {
  const refresh = useRefresh();
  return (body) =>
    sendOnce('counter', (idempotencyKey) =>
      api.bookAtCounter({ params: { id }, body, idempotencyKey }),
    ).finally(refresh);
}

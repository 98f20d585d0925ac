import type { AuditEntry } from '@kickstand/contract';
import { type UseInfiniteQueryResult, useInfiniteQuery } from '@tanstack/react-query';
import { api } from './core/api';
import { paged, transient } from './core/cache';

export function useAuditLog(): UseInfiniteQueryResult<AuditEntry[]> {
  return useInfiniteQuery({
    ...paged,
    ...transient,
    queryKey: ['audit'],
    queryFn: ({ pageParam: cursor, signal }) => api.listAuditEntries({ query: { cursor }, signal }),
    select: ({ pages }) => pages.flatMap(({ items }) => items),
  });
}

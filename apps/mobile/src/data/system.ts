import type { ReplyOf } from '@kickstand/contract';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { api } from './core/api';
import { transient } from './core/cache';

export type SystemHealth = ReplyOf<'getSystemHealth'>;

export function useSystemHealth(watching: boolean): UseQueryResult<SystemHealth> {
  return useQuery({
    ...transient,
    queryKey: ['system'],
    queryFn: ({ signal }) => api.getSystemHealth({ signal }),
    refetchInterval: watching && 15_000,
  });
}

import type { ReplyOf, ServiceRecord } from '@kickstand/contract';
import { type UseQueryResult, useQuery, useQueryClient } from '@tanstack/react-query';
import { api } from './core/api';
import { transient } from './core/cache';
import { garageKey } from './motorcycles';

export type OwnRecord = ReplyOf<'getServiceRecord'>;

const recordKey = (id: string): string[] => [...garageKey, id, 'record'];

export function useServiceRecord(id: string): UseQueryResult<OwnRecord> {
  return useQuery({
    queryKey: recordKey(id),
    queryFn: ({ signal }) => api.getServiceRecord({ params: { id }, signal }),
  });
}

/** Never saved on the reader's device, where it would outlive a revoked link. */
export function useSharedRecord(token: string): UseQueryResult<ServiceRecord> {
  return useQuery({
    ...transient,
    queryKey: ['records', token],
    queryFn: ({ signal }) => api.getSharedRecord({ params: { token }, signal }),
  });
}

export function useRecordLinkWrites(id: string): Record<'create' | 'revoke', () => Promise<void>> {
  const cache = useQueryClient();
  const show = async (link: OwnRecord['link']): Promise<void> => {
    // A read that began before this write would put the old link back.
    await cache.cancelQueries({ queryKey: recordKey(id) });
    cache.setQueryData<OwnRecord>(recordKey(id), (record) => record && { ...record, link });
    cache.invalidateQueries({ queryKey: recordKey(id) });
  };
  return {
    create: () => api.createRecordLink({ params: { id } }).then(show),
    revoke: () => api.revokeRecordLink({ params: { id } }).then(() => show(null)),
  };
}

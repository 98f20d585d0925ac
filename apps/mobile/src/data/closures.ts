import type { BodyOf, Closure } from '@kickstand/contract';
import type { Misfits } from '@kickstand/contract/misfits';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { api } from './core/api';
import { POLL_MS, useRefresh } from './refresh';

type NewClosure = BodyOf<'createClosure'>;

// Under `bookings`, since each closure lists those that it hits.
const key = ['bookings', 'closures'] as const;

/** Polled, since the stream tells only of bookings and someone else may close the unit. */
export function useClosures(id: string): UseQueryResult<Closure[]> {
  return useQuery({
    queryKey: [...key, id],
    queryFn: async ({ signal }) => (await api.listClosures({ params: { id }, signal })).items,
    refetchInterval: POLL_MS,
  });
}

export function previewClosure(id: string, body: NewClosure): Promise<Misfits> {
  return api.previewClosure({ params: { id }, body });
}

export function useAddClosure(id: string): (body: NewClosure) => Promise<Closure> {
  const refresh = useRefresh();
  return (body) => api.createClosure({ params: { id }, body }).finally(refresh);
}

export function useRemoveClosure({ id: closureId, unitId }: Closure): () => Promise<void> {
  const refresh = useRefresh();
  return async () => {
    await api.removeClosure({ params: { id: unitId, closureId } }).finally(refresh);
  };
}

import type { BodyOf, Closure } from '@kickstand/contract';
import type { Misfits } from '@kickstand/contract/misfits';
import { type UseQueryResult, useQuery, useQueryClient } from '@tanstack/react-query';
import { api } from './core/api';

type NewClosure = BodyOf<'createClosure'>;

// Under `bookings`, since each closure lists those that it hits.
const key = ['bookings', 'closures'] as const;

export function useClosures(id: string): UseQueryResult<Closure[]> {
  return useQuery({
    queryKey: [...key, id],
    queryFn: async ({ signal }) => (await api.listClosures({ params: { id }, signal })).items,
  });
}

export function previewClosure(id: string, body: NewClosure): Promise<Misfits> {
  return api.previewClosure({ params: { id }, body });
}

export function useAddClosure(id: string): (body: NewClosure) => Promise<Closure> {
  const cache = useQueryClient();
  return async (body) => {
    const added = await api.createClosure({ params: { id }, body });
    cache.invalidateQueries({ queryKey: ['bookings'] });
    return added;
  };
}

export function useRemoveClosure({ id: closureId, unitId }: Closure): () => Promise<void> {
  const cache = useQueryClient();
  return async () => {
    await api.removeClosure({ params: { id: unitId, closureId } });
    cache.invalidateQueries({ queryKey: ['bookings'] });
  };
}

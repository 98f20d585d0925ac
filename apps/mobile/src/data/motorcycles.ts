import type { BodyOf, Motorcycle } from '@kickstand/contract';
import { type UseQueryResult, useQuery, useQueryClient } from '@tanstack/react-query';
import { api } from './core/api';

const key = ['motorcycles'] as const;

export function useMotorcycles(): UseQueryResult<Motorcycle[]> {
  return useQuery({
    queryKey: key,
    queryFn: async ({ signal }) => (await api.listMotorcycles({ signal })).items,
  });
}

/** Starts from the garage's copy, so a motorcycle is readable offline without having been opened. */
export function useMotorcycle(id: string): UseQueryResult<Motorcycle> {
  const garage = useQueryClient().getQueryState<Motorcycle[]>(key);
  return useQuery({
    queryKey: [...key, id],
    queryFn: ({ signal }) => api.getMotorcycle({ params: { id }, signal }),
    initialData: garage?.data?.find((bike) => bike.id === id),
    initialDataUpdatedAt: garage?.dataUpdatedAt,
  });
}

export function useSaveMotorcycle(
  bike?: Motorcycle,
): (body: BodyOf<'createMotorcycle'>) => Promise<void> {
  const cache = useQueryClient();
  return async (body) => {
    const saved = await (bike
      ? api.updateMotorcycle({ params: bike, body })
      : api.createMotorcycle({ body }));
    cache.setQueryData([...key, saved.id], saved);
    cache.invalidateQueries({ queryKey: key });
  };
}

export function useDeleteMotorcycle(id: string): () => Promise<void> {
  const cache = useQueryClient();
  return async () => {
    await api.deleteMotorcycle({ params: { id } });
    cache.invalidateQueries({ queryKey: key, exact: true });
  };
}

import type { BodyOf, Unit } from '@kickstand/contract';
import type { Misfits } from '@kickstand/contract/misfits';
import { type UseQueryResult, useQuery, useQueryClient } from '@tanstack/react-query';
import { api } from './core/api';
import { withSaved } from './with-saved';

const key = ['units'] as const;

/** By name. Riders get only the active ones. */
export function useUnits(): UseQueryResult<Unit[]> {
  return useQuery({
    queryKey: key,
    queryFn: async ({ signal }) => (await api.listUnits({ signal })).items,
  });
}

/** Asked again every minute, so that `today` turns over on a screen that stays open. */
export function useUnit(id: string): UseQueryResult<Unit> {
  return useQuery({
    queryKey: [...key, id],
    queryFn: ({ signal }) => api.getUnit({ params: { id }, signal }),
    refetchInterval: 60_000,
  });
}

/** Adds a unit or, given an id, changes it. */
export function useSaveUnit(id?: string): (body: BodyOf<'createUnit'>) => Promise<Unit> {
  const cache = useQueryClient();
  return async (body) => {
    const saved = await (id ? api.updateUnit({ params: { id }, body }) : api.createUnit({ body }));
    cache.setQueryData([...key, saved.id], saved);
    cache.setQueryData<Unit[]>(key, (units) => withSaved(units, saved));
    cache.invalidateQueries({ queryKey: key });
    return saved;
  };
}

export function previewUnitChange(id: string, body: BodyOf<'updateUnit'>): Promise<Misfits> {
  return api.previewUnitChange({ params: { id }, body });
}

import type { BodyOf, ServiceType } from '@kickstand/contract';
import { type UseQueryResult, useQuery, useQueryClient } from '@tanstack/react-query';
import { api } from './core/api';
import { withSaved } from './with-saved';

const key = ['service-types'] as const;

/** By name. Only administrators get the inactive ones; `offersService` narrows them to a unit. */
export function useServiceTypes(): UseQueryResult<ServiceType[]> {
  return useQuery({
    queryKey: key,
    queryFn: async ({ signal }) => (await api.listServiceTypes({ signal })).items,
  });
}

/** Adds a service type or, given an id, changes it. */
export function useSaveServiceType(
  id?: string,
): (body: BodyOf<'createServiceType'>) => Promise<ServiceType> {
  const cache = useQueryClient();
  return async (body) => {
    const saved = await (id
      ? api.updateServiceType({ params: { id }, body })
      : api.createServiceType({ body }));
    cache.setQueryData<ServiceType[]>(key, (types) => withSaved(types, saved));
    cache.invalidateQueries({ queryKey: key });
    return saved;
  };
}

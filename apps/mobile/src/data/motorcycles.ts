import type { BodyOf, Motorcycle } from '@kickstand/contract';
import {
  type QueryClient,
  type UseQueryResult,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useRef } from 'react';
import { api } from './core/api';
import { isWorthRetrying, refusalOf, throwUnlessGone } from './core/failure';
import { withSaved } from './with-saved';

/** A motorcycle's logbook is kept under its key, so whatever refreshes one refreshes the other. */
export const garageKey = ['motorcycles'] as const;

export function useMotorcycles(): UseQueryResult<Motorcycle[]> {
  return useQuery({
    queryKey: garageKey,
    queryFn: async ({ signal }) => (await api.listMotorcycles({ signal })).items,
  });
}

/** Starts from the garage's copy, so a motorcycle is readable offline without having been opened. */
export function useMotorcycle(id: string): UseQueryResult<Motorcycle> {
  const garage = useQueryClient().getQueryState<Motorcycle[]>(garageKey);
  return useQuery({
    queryKey: [...garageKey, id],
    queryFn: ({ signal }) => api.getMotorcycle({ params: { id }, signal }),
    initialData: garage?.data?.find((bike) => bike.id === id),
    initialDataUpdatedAt: garage?.dataUpdatedAt,
  });
}

function show(cache: QueryClient, saved: Motorcycle): void {
  cache.setQueryData([...garageKey, saved.id], saved);
  cache.setQueryData<Motorcycle[]>(garageKey, (garage) => withSaved(garage, saved));
  cache.invalidateQueries({ queryKey: garageKey });
}

type Fields = BodyOf<'createMotorcycle'>;

function changesTo(bike: Motorcycle, fields: Fields): Partial<Fields> {
  return Object.fromEntries(
    Object.entries(fields).filter(([name, value]) => value !== bike[name as keyof Fields]),
  );
}

/** The motorcycle that an earlier try added, if that is what took the plate. */
async function addedEarlier(fields: Fields, error: unknown): Promise<Motorcycle> {
  if (refusalOf(error)?.code !== 'plate_taken') throw error;
  const { items } = await api.listMotorcycles();
  const added = items.find((bike) => Object.keys(changesTo(bike, fields)).length === 0);
  if (!added) throw error;
  return added;
}

/** An edit sends only what differs from `bike`, so an old copy cannot undo a newer reading. */
export function useSaveMotorcycle(bike?: Motorcycle): (fields: Fields) => Promise<void> {
  const cache = useQueryClient();
  const replyWasLost = useRef(false);
  const add = (fields: Fields): Promise<Motorcycle> =>
    api.createMotorcycle({ body: fields }).catch((error: unknown) => {
      replyWasLost.current ||= isWorthRetrying(error);
      if (refusalOf(error)) cache.invalidateQueries({ queryKey: garageKey });
      if (!replyWasLost.current) throw error;
      return addedEarlier(fields, error);
    });
  return async (fields) => {
    const saved = await (bike
      ? api.updateMotorcycle({ params: bike, body: changesTo(bike, fields) })
      : add(fields));
    show(cache, saved);
  };
}

export function useUpdateOdometer(
  bike: Motorcycle,
): (body: BodyOf<'updateOdometer'>) => Promise<void> {
  const cache = useQueryClient();
  return async (body) => {
    await api.updateOdometer({ params: bike, body });
    show(cache, { ...bike, ...body });
  };
}

export function useDeleteMotorcycle(id: string): () => Promise<void> {
  const cache = useQueryClient();
  return async () => {
    await api.deleteMotorcycle({ params: { id } }).catch(throwUnlessGone);
    cache.removeQueries({ queryKey: [...garageKey, id] });
    cache.setQueryData<Motorcycle[]>(garageKey, (garage) =>
      garage?.filter((bike) => bike.id !== id),
    );
    cache.invalidateQueries({ queryKey: garageKey, exact: true });
  };
}

import type { CalendarDay, QueryOf, Slot } from '@kickstand/contract';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { api } from './core/api';
import { transient } from './core/cache';

export function useAvailability(id: string, serviceTypeId: string): UseQueryResult<CalendarDay[]> {
  return useQuery({
    ...transient,
    queryKey: ['slots', id, serviceTypeId],
    queryFn: async ({ signal }) =>
      (await api.getAvailability({ params: { id }, query: { serviceTypeId }, signal })).items,
  });
}

export function useSlots(id: string, query: QueryOf<'listSlots'>): UseQueryResult<Slot[]> {
  return useQuery({
    ...transient,
    queryKey: ['slots', id, query],
    queryFn: async ({ signal }) => (await api.listSlots({ params: { id }, query, signal })).items,
  });
}

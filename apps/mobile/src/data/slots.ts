import type { CalendarDay, QueryOf, Slot } from '@kickstand/contract';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { api } from './core/api';
import { transient } from './core/cache';

/** The service to be booked, or the booking to be moved. */
export type WantedWork = QueryOf<'getAvailability'>;

export function useAvailability(id: string, query: WantedWork): UseQueryResult<CalendarDay[]> {
  return useQuery({
    ...transient,
    queryKey: ['slots', id, 'calendar', query],
    queryFn: async ({ signal }) =>
      (await api.getAvailability({ params: { id }, query, signal })).items,
  });
}

export function useSlots(id: string, query: QueryOf<'listSlots'>): UseQueryResult<Slot[]> {
  return useQuery({
    ...transient,
    queryKey: ['slots', id, 'day', query],
    queryFn: async ({ signal }) => (await api.listSlots({ params: { id }, query, signal })).items,
  });
}

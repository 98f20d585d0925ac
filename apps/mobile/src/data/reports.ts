import type { QueryOf, RatingAverage, Report, ReportedRating } from '@kickstand/contract';
import {
  type UseInfiniteQueryResult,
  type UseQueryResult,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import { saveFile } from '../platform/files';
import { api } from './core/api';
import { paged, transient } from './core/cache';

export function useReport(query: QueryOf<'getReport'>): UseQueryResult<Report> {
  return useQuery({
    ...transient,
    queryKey: ['reports', query],
    queryFn: ({ signal }) => api.getReport({ query, signal }),
  });
}

export async function saveReport(query: QueryOf<'exportReport'>, name: string): Promise<void> {
  // Decoding the reply drops its byte-order mark, without which Excel misreads accents.
  const text = (await api.exportReport({ query })).replace(/^\uFEFF?/, '\uFEFF');
  await saveFile({ name, mimeType: 'text/csv', text });
}

export function useRatingAverages(): UseQueryResult<RatingAverage[]> {
  return useQuery({
    queryKey: ['reports', 'ratings'],
    queryFn: async ({ signal }) => (await api.listRatingAverages({ signal })).items,
  });
}

export function useUnitRatings(id: string): UseInfiniteQueryResult<ReportedRating[]> {
  return useInfiniteQuery({
    ...paged,
    ...transient,
    queryKey: ['reports', 'ratings', id],
    queryFn: ({ pageParam: cursor, signal }) =>
      api.listUnitRatings({ params: { id }, query: { cursor }, signal }),
    select: ({ pages }) => pages.flatMap(({ items }) => items),
  });
}

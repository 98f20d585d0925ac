import type { BodyOf, ReplyOf, StaffNotes } from '@kickstand/contract';
import { MINUTE } from '@kickstand/domain';
import { type UseQueryResult, useQuery, useQueryClient } from '@tanstack/react-query';
import { api } from './core/api';
import { sendOnce } from './core/send-once';
import { POLL_MS } from './refresh';
import { useSearch } from './use-search';

const key = ['workshop'] as const;

/** Without a date it is the unit's today, so a board that stays open turns over at midnight. */
export function useAgenda(
  id: string,
  date: string | undefined,
): UseQueryResult<ReplyOf<'getAgenda'>> {
  return useQuery({
    queryKey: [...key, 'agenda', id, date],
    queryFn: ({ signal }) => api.getAgenda({ params: { id }, query: { date }, signal }),
    refetchInterval: POLL_MS,
  });
}

export function useWeek(id: string, from: string | undefined): UseQueryResult<ReplyOf<'getWeek'>> {
  return useQuery({
    queryKey: [...key, 'week', id, from],
    queryFn: ({ signal }) => api.getWeek({ params: { id }, query: { from }, signal }),
    refetchInterval: MINUTE,
  });
}

export function useJobSearch(id: string, typed: string): UseQueryResult<ReplyOf<'searchJobs'>> {
  return useSearch([...key, 'search', id], typed, (q, signal) =>
    api.searchJobs({ params: { id }, query: { q }, signal }),
  );
}

export function useStaffNotes(id: string): UseQueryResult<StaffNotes> {
  return useQuery({
    queryKey: [...key, 'notes', id],
    queryFn: ({ signal }) => api.getStaffNotes({ params: { id }, signal }),
  });
}

export function useAddNote(id: string): (body: BodyOf<'addNote'>) => Promise<void> {
  const cache = useQueryClient();
  return async (body) => {
    const notes = await sendOnce(`note:${id}`, (idempotencyKey) =>
      api.addNote({ params: { id }, body, idempotencyKey }),
    );
    cache.setQueryData([...key, 'notes', id], notes);
  };
}

import type { ReplyOf } from '@kickstand/contract';
import {
  type InfiniteData,
  type UseInfiniteQueryResult,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { useOnline } from '../platform/network';
import { api } from './core/api';
import { paged } from './core/cache';
import { useUser } from './core/session';

const key = ['notices'] as const;

export function useNotices(): UseInfiniteQueryResult<InfiniteData<ReplyOf<'listNotices'>>> {
  // The server words each notice in the account's language.
  const { locale } = useUser();
  return useInfiniteQuery({
    ...paged,
    queryKey: [...key, 'list', locale],
    queryFn: ({ pageParam: cursor, signal }) => api.listNotices({ query: { cursor }, signal }),
  });
}

export function useUnreadCount(): number | undefined {
  return useQuery({
    queryKey: [...key, 'unread'],
    queryFn: ({ signal }) => api.countUnreadNotices({ signal }),
  }).data?.count;
}

/** Marks that notice and all older ones as read. If it fails, the next visit does it. */
export function useMarkRead(throughId: string | undefined): void {
  const cache = useQueryClient();
  const online = useOnline();
  useEffect(() => {
    if (!throughId || !online) return;
    api.markNoticesRead({ body: { throughId } }).then(
      () => cache.invalidateQueries({ queryKey: key }),
      () => undefined,
    );
  }, [cache, online, throughId]);
}

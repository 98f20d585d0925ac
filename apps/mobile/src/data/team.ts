import type { BodyOf, Member } from '@kickstand/contract';
import {
  type UseInfiniteQueryResult,
  useInfiniteQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { api, refreshUser } from './core/api';
import { paged } from './core/cache';
import { currentUser } from './core/session';

const key = ['team'] as const;

/** Staff and administrators, by name. */
export function useTeam(): UseInfiniteQueryResult<Member[]> {
  return useInfiniteQuery({
    ...paged,
    queryKey: key,
    queryFn: ({ pageParam: cursor, signal }) => api.listUsers({ query: { cursor }, signal }),
    select: ({ pages }) => pages.flatMap(({ items }) => items),
  });
}

export async function findByEmail({ email }: { email: string }): Promise<Member | undefined> {
  return (await api.listUsers({ query: { email } })).items[0];
}

export function useAssign(id: string): (body: BodyOf<'updateUser'>) => Promise<Member> {
  const cache = useQueryClient();
  return async (body) => {
    const saved = await api.updateUser({ params: { id }, body });
    if (id === currentUser()?.id) await refreshUser();
    else cache.invalidateQueries({ queryKey: key });
    return saved;
  };
}

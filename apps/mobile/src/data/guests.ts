import type { BodyOf, BookingDetail, ReplyOf } from '@kickstand/contract';
import { useQueryClient } from '@tanstack/react-query';
import { api } from './core/api';
import { discardDraftsAbout } from './core/drafts';
import { useRefresh } from './refresh';

export function issueClaimCode(id: string): Promise<ReplyOf<'issueClaimCode'>> {
  return api.issueClaimCode({ params: { id } });
}

export function useClaimMotorcycle(): (
  body: BodyOf<'claimMotorcycle'>,
) => Promise<ReplyOf<'claimMotorcycle'>> {
  const refresh = useRefresh();
  return (body) => api.claimMotorcycle({ body }).finally(refresh);
}

export function useEraseGuest(id: string): (guestId: string) => Promise<void> {
  const cache = useQueryClient();
  return async (guestId) => {
    await api.eraseGuest({ params: { id, guestId } });
    // This device's drafts and saved copies name them too.
    const theirs = cache
      .getQueriesData<Partial<BookingDetail>>({ queryKey: ['bookings'] })
      .flatMap(([, saved]) => (saved?.guestId === guestId ? (saved.id ?? []) : []));
    discardDraftsAbout([guestId, ...theirs]);
    for (const root of ['bookings', 'workshop', 'customers'])
      void cache.resetQueries({ queryKey: [root] });
  };
}

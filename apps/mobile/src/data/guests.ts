import type { BodyOf, ReplyOf } from '@kickstand/contract';
import { useQueryClient } from '@tanstack/react-query';
import { api } from './core/api';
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
    // This device's saved copies name them too.
    for (const root of ['bookings', 'workshop', 'customers'])
      void cache.resetQueries({ queryKey: [root] });
  };
}

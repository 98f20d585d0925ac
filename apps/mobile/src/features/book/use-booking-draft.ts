import type { Slot, Unit } from '@kickstand/contract';
import { useDraft } from '../../data/core/drafts';

interface BookingDraft {
  unit?: Pick<Unit, 'id' | 'name' | 'timezone' | 'serviceTypeIds'>;
  mileageKm?: number;
  service?: { id: string; name: string };
  slot?: Slot & { localDate: string };
  /** Kept until the outcome of a confirm is known, so that a retry cannot book twice. */
  idempotencyKey?: string;
}

export function useBookingDraft(motorcycleId: string): ReturnType<typeof useDraft<BookingDraft>> {
  return useDraft<BookingDraft>(`book:${motorcycleId}`, {});
}

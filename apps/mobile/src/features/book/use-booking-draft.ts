import type { Unit } from '@kickstand/contract';
import { useDraft } from '../../data/core/drafts';
import type { DatedSlot } from '../../widgets/SlotPicker';

interface BookingDraft {
  unit?: Pick<Unit, 'id' | 'name' | 'timezone' | 'serviceTypeIds'>;
  mileageKm?: number;
  service?: { id: string; name: string };
  /** The service came with the link that opened the stepper, so its step is passed over once. */
  isServicePreset?: boolean;
  slot?: DatedSlot;
}

export function useBookingDraft(motorcycleId: string): ReturnType<typeof useDraft<BookingDraft>> {
  return useDraft<BookingDraft>(`book:${motorcycleId}`, {});
}

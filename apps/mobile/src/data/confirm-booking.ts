import type { BodyOf, Booking } from '@kickstand/contract';
import { isActive } from '@kickstand/domain';
import { useQueryClient } from '@tanstack/react-query';
import { api } from './core/api';
import { refusalOf } from './core/failure';
import { sendOnce } from './core/send-once';
import { useRefresh } from './refresh';

type Wish = BodyOf<'createBooking'>;

interface Confirmed {
  booking: Booking;
  /** An earlier confirm whose reply was lost had booked, and the rider has changed the draft since. */
  isEarlier: boolean;
}

async function confirmBooking(body: Wish): Promise<Confirmed> {
  const { motorcycleId: id } = body;
  try {
    const booking = await sendOnce(`book:${id}`, (idempotencyKey) =>
      api.createBooking({ body, idempotencyKey }),
    );
    if (isActive(booking.status)) return { booking, isEarlier: false };
  } catch (error) {
    if (refusalOf(error)?.code !== 'idempotency_key_reused') throw error;
    const { activeBooking } = await api.getMotorcycle({ params: { id } });
    if (activeBooking) return { booking: activeBooking, isEarlier: true };
  }
  // The key had belonged to a booking that is over by now, and has just been let go.
  return confirmBooking(body);
}

export function useConfirmBooking(): (body: Wish) => Promise<Confirmed> {
  const cache = useQueryClient();
  const refresh = useRefresh();
  return (body) =>
    confirmBooking(body)
      .catch((error: unknown) => {
        // The earlier steps may be offering a unit or a service that has since been withdrawn.
        if (refusalOf(error)) cache.invalidateQueries();
        throw error;
      })
      .finally(refresh);
}

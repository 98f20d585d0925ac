import type { BodyOf, BookingDetail } from '@kickstand/contract';
import { useQueryClient } from '@tanstack/react-query';
import { api } from './core/api';
import { refusalOf } from './core/failure';
import { sendOnce } from './core/send-once';
import { currentUser } from './core/session';
import { useRefresh } from './refresh';

interface BookingWrites {
  changeStatus(body: BodyOf<'changeBookingStatus'>): Promise<void>;
  correctMileage(body: BodyOf<'correctBookingMileage'>): Promise<void>;
  reschedule(body: BodyOf<'rescheduleBooking'>): Promise<void>;
  postUpdate(body: BodyOf<'postUpdate'>): Promise<void>;
  proposeExtraWork(body: BodyOf<'proposeExtraWork'>): Promise<void>;
  answerExtraWork(workId: string, approved: boolean): Promise<void>;
  withdrawExtraWork(workId: string): Promise<void>;
  rate(booking: BookingDetail, body: BodyOf<'createRating'>): Promise<void>;
}

/** Whether this very change is the booking's last, as it is when only its reply was lost. */
function isAlreadyMade(
  booking: BookingDetail,
  { toStatus, reason, ...details }: BodyOf<'changeBookingStatus'>,
): boolean {
  const wanted = Object.entries({ ...details, status: toStatus, cancelReason: reason });
  return (
    booking.events.at(-1)?.byUserId === currentUser()?.id &&
    wanted.every(([name, value]) => value == null || booking[name as keyof BookingDetail] === value)
  );
}

async function changeStatus(
  id: string,
  body: BodyOf<'changeBookingStatus'>,
): Promise<BookingDetail> {
  try {
    return await api.changeBookingStatus({ params: { id }, body });
  } catch (error) {
    if (refusalOf(error)?.code !== 'illegal_transition') throw error;
    const booking = await api.getBooking({ params: { id } });
    if (isAlreadyMade(booking, body)) return booking;
    throw error;
  }
}

export function useBookingWrites(id: string): BookingWrites {
  const cache = useQueryClient();
  const refresh = useRefresh();
  const params = { id };
  // Refreshes after a refusal too: it usually means that the screen was out of date.
  const show = async (saving: Promise<BookingDetail>): Promise<void> => {
    await saving.then((booking) => cache.setQueryData(['bookings', id], booking)).finally(refresh);
  };
  return {
    changeStatus: (body) => show(changeStatus(id, body)),
    correctMileage: (body) => show(api.correctBookingMileage({ params, body })),
    reschedule: (body) => show(api.rescheduleBooking({ params, body })),
    postUpdate: (body) =>
      show(
        sendOnce(`update:${id}`, (idempotencyKey) =>
          api.postUpdate({ params, body, idempotencyKey }),
        ),
      ),
    proposeExtraWork: (body) =>
      show(
        sendOnce(`extra-work:${id}`, (idempotencyKey) =>
          api.proposeExtraWork({ params, body, idempotencyKey }),
        ),
      ),
    answerExtraWork: (workId, approved) =>
      show(api.answerExtraWork({ params: { id, workId }, body: { approved } })),
    withdrawExtraWork: (workId) => show(api.withdrawExtraWork({ params: { id, workId } })),
    rate: (booking, body) =>
      show(
        (booking.rating ? api.updateRating : api.createRating)({ params, body }).then((rating) => ({
          ...booking,
          rating,
        })),
      ),
  };
}

import type { BodyOf, Booking, BookingDetail, QueryOf, ReplyOf } from '@kickstand/contract';
import {
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { api } from './core/api';
import { paged } from './core/cache';

const POLL_MS = 15_000;
const CHANGED_BY_A_BOOKING = ['bookings', 'motorcycles', 'workshop', 'slots'];

export function useBooking(id: string): UseQueryResult<BookingDetail> {
  return useQuery({
    queryKey: ['bookings', id],
    queryFn: ({ signal }) => api.getBooking({ params: { id }, signal }),
    refetchInterval: POLL_MS,
  });
}

export function useHistory(
  filter: QueryOf<'listBookings'>,
): UseInfiniteQueryResult<InfiniteData<ReplyOf<'listBookings'>>> {
  return useInfiniteQuery({
    ...paged,
    queryKey: ['bookings', 'history', filter],
    queryFn: ({ pageParam: cursor, signal }) =>
      api.listBookings({ query: { ...filter, cursor }, signal }),
  });
}

export function useAgenda(id: string, date: string): UseQueryResult<ReplyOf<'getAgenda'>> {
  return useQuery({
    queryKey: ['workshop', id, date],
    queryFn: ({ signal }) => api.getAgenda({ params: { id }, query: { date }, signal }),
    refetchInterval: POLL_MS,
  });
}

interface BookingWrites {
  create(body: BodyOf<'createBooking'>, idempotencyKey: string): Promise<Booking>;
  changeStatus(id: string, body: BodyOf<'changeBookingStatus'>): Promise<unknown>;
  correctMileage(id: string, body: BodyOf<'correctBookingMileage'>): Promise<unknown>;
  rate(booking: BookingDetail, body: BodyOf<'createRating'>): Promise<unknown>;
}

export function useBookingWrites(): BookingWrites {
  const cache = useQueryClient();
  // After a refusal too: it usually means that the screen was out of date.
  const refresh = (): void => {
    for (const root of CHANGED_BY_A_BOOKING) cache.invalidateQueries({ queryKey: [root] });
  };
  const show = (booking: BookingDetail): unknown =>
    cache.setQueryData(['bookings', booking.id], booking);
  return {
    create: (body, idempotencyKey) => api.createBooking({ body, idempotencyKey }).finally(refresh),
    changeStatus: (id, body) =>
      api.changeBookingStatus({ params: { id }, body }).then(show).finally(refresh),
    correctMileage: (id, body) =>
      api.correctBookingMileage({ params: { id }, body }).then(show).finally(refresh),
    rate: (booking, body) =>
      (booking.rating ? api.updateRating : api.createRating)({ params: { id: booking.id }, body })
        .then((rating) => show({ ...booking, rating }))
        .finally(refresh),
  };
}

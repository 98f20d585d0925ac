import { and, desc, eq } from 'drizzle-orm';
import { bookings } from '../../db/schema/bookings';
import type { Handler } from '../../http/context';
import { olderThan, toPage } from '../../http/paging';

export const listBookings: Handler<'listBookings'> = async ({ db, actor }, { query }) => {
  const rows = await db
    .select()
    .from(bookings)
    .where(
      and(
        eq(bookings.ownerId, actor.id),
        query.motorcycleId ? eq(bookings.motorcycleId, query.motorcycleId) : undefined,
        query.status && eq(bookings.status, query.status),
        olderThan(query.cursor, bookings.startsAt, bookings.id),
      ),
    )
    .orderBy(desc(bookings.startsAt), desc(bookings.id))
    .limit(query.limit + 1);
  return toPage(rows, query.limit, (booking) => [booking.startsAt, booking.id]);
};

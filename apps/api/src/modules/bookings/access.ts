import { eq, sql } from 'drizzle-orm';
import type { Db, Tx } from '../../db/database';
import { prepared } from '../../db/prepared';
import { type BookingRow, bookings } from '../../db/schema/bookings';
import type { Actor } from '../../http/context';
import { found } from '../../http/problem';
import { lockBookingRow, lockKeepers } from './locks';

type Belonging = Pick<BookingRow, 'ownerId' | 'unitId'>;

export function canSeeBooking(actor: Actor, booking: Belonging): boolean {
  if (actor.role === 'admin') return true;
  return actor.role === 'staff' ? booking.unitId === actor.unitId : booking.ownerId === actor.id;
}

/** Another owner's or unit's booking gets the same answer as one that does not exist. */
export function visibleTo<Row extends Belonging>(actor: Actor, booking: Row | undefined): Row {
  return found(booking && canSeeBooking(actor, booking) ? booking : undefined);
}

const bookingById = prepared((db) =>
  db
    .select()
    .from(bookings)
    .where(eq(bookings.id, sql.placeholder('id')))
    .prepare('booking_by_id'),
);

export async function readVisibleBooking(
  { db, actor }: { db: Db; actor: Actor },
  id: string,
): Promise<BookingRow> {
  return visibleTo(actor, (await bookingById(db).execute({ id }))[0]);
}

/** How every change to a booking begins: it is authorised and locked, after its owner and bike. */
export async function lockVisibleBooking(tx: Tx, actor: Actor, id: string): Promise<BookingRow> {
  await lockKeepers(tx, await readVisibleBooking({ db: tx, actor }, id));
  return visibleTo(actor, await lockBookingRow(tx, id));
}

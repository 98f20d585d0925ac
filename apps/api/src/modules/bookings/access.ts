import { eq, sql } from 'drizzle-orm';
import type { Db, Tx } from '../../db/database';
import { prepared } from '../../db/prepared';
import { type BookingRow, bookings } from '../../db/schema/bookings';
import type { Actor } from '../../http/context';
import { found } from '../../http/problem';
import { lockBookingRow, lockGuest, lockKeepers } from './locks';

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

/** Authorises, and takes the locks that come before a booking's own. */
export async function lockKeepersOf(tx: Tx, actor: Actor, id: string): Promise<void> {
  const read = (): Promise<BookingRow> => readVisibleBooking({ db: tx, actor }, id);
  const seen = await read();
  // A claim may be moving a guest's booking to another owner and motorcycle; its lock waits that out.
  if (seen.guestId) await lockGuest(tx, seen.guestId);
  await lockKeepers(tx, seen.guestId ? await read() : seen);
}

/** How every change to a booking begins: it is authorised and locked, after its owner and bike. */
export async function lockVisibleBooking(tx: Tx, actor: Actor, id: string): Promise<BookingRow> {
  await lockKeepersOf(tx, actor, id);
  return visibleTo(actor, await lockBookingRow(tx, id));
}

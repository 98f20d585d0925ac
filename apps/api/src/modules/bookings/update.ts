import { eq } from 'drizzle-orm';
import type { Tx } from '../../db/database';
import { only } from '../../db/rows';
import { type BookingRow, bookings } from '../../db/schema/bookings';

/** Changes a locked booking and returns it as it now stands. */
export async function updateBooking(
  tx: Tx,
  { id }: Pick<BookingRow, 'id'>,
  changes: Partial<BookingRow>,
): Promise<BookingRow> {
  return only(await tx.update(bookings).set(changes).where(eq(bookings.id, id)).returning());
}

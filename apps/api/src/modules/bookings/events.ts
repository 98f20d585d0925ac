import type { BookingStatus } from '@kickstand/domain';
import type { Tx } from '../../db/database';
import { placeholders, prepared } from '../../db/prepared';
import type { BookingRow } from '../../db/schema/bookings';
import { statusEvents } from '../../db/schema/timeline';
import type { Context } from '../../http/context';

const insertEvent = prepared((db) =>
  db
    .insert(statusEvents)
    .values(placeholders(['bookingId', 'fromStatus', 'toStatus', 'byUserId', 'at']))
    .prepare('insert_status_event'),
);

export async function recordStatusEvent(
  { actor, now }: Pick<Context, 'actor' | 'now'>,
  tx: Tx,
  fromStatus: BookingStatus | null,
  { id: bookingId, status: toStatus }: Pick<BookingRow, 'id' | 'status'>,
): Promise<void> {
  await insertEvent(tx).execute({ bookingId, fromStatus, toStatus, byUserId: actor.id, at: now });
}

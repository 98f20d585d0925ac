import type { LiveEvent } from '@kickstand/contract';
import type { Db } from '../../db/database';
import type { BookingRow } from '../../db/schema/bookings';
import type { LocalPushMessage } from '../../gateways/push/local';

export const LIVE_CHANNEL = 'kickstand_live';

export type Audience = `${'user' | 'session' | 'unit'}:${string}` | 'admins';

/** What instances tell each other. Without an event, the audience's streams end. */
export interface LiveMessage {
  to: Audience[];
  event?: LiveEvent;
}

type LiveBooking = Pick<BookingRow, 'id' | 'ownerId' | 'unitId' | 'status'>;

/** Inside a transaction, Postgres holds the messages back until it commits. */
export async function publish(db: Db, messages: LiveMessage[]): Promise<void> {
  await db.$client.query(
    { name: 'publish', text: 'SELECT pg_notify($1, message) FROM unnest($2::text[]) AS message' },
    [LIVE_CHANNEL, messages.map((message) => JSON.stringify(message))],
  );
}

/** Names the booking and no more: each listener reads it through the routes that guard it. */
export function bookingChanged({ id, ownerId, unitId, status }: LiveBooking): LiveMessage {
  const to: Audience[] = [`unit:${unitId}`, 'admins'];
  if (ownerId) to.push(`user:${ownerId}`);
  return { to, event: { type: 'booking', bookingId: id, status } };
}

export function inboxChanged(userId: string, bookingId: string | null = null): LiveMessage {
  return { to: [`user:${userId}`], event: { type: 'inbox', bookingId } };
}

export function localPush({ payload, registration }: LocalPushMessage): LiveMessage {
  const event: LiveEvent = { type: 'push', bookingId: payload.data.bookingId ?? null, ...payload };
  return { to: [`session:${registration.sessionId}`], event };
}

/** For a change that the rider must not hear of, such as an internal note. */
export function announceToUnit(db: Db, booking: LiveBooking): Promise<void> {
  return publish(db, [bookingChanged({ ...booking, ownerId: null })]);
}

/** For a sign-out, or a change of what the user may see. */
export function endStreams(db: Db, of: { userId: string } | { sessionId: string }): Promise<void> {
  return publish(db, [{ to: ['userId' in of ? `user:${of.userId}` : `session:${of.sessionId}`] }]);
}

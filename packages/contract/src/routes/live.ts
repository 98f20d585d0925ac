import { type BookingStatus, ROLES } from '@kickstand/domain';
import * as v from 'valibot';
import { defineRoutes } from '../route';
import { flag } from '../shapes';

/** The JSON in each server-sent event. `bookingId` is null for news that concerns no booking. */
export type LiveEvent =
  | { type: 'booking'; bookingId: string; status: BookingStatus }
  | { type: 'inbox'; bookingId: string | null }
  | {
      type: 'push';
      bookingId: string | null;
      title: string;
      body: string;
      data: Record<string, string>;
    };

/** A stream is never silent for longer, which keeps it inside the idle limit of common proxies. */
export const HEARTBEAT_MS = 20_000;

export const liveRoutes = defineRoutes({
  streamEvents: {
    method: 'GET',
    path: '/events',
    summary: 'Hear of changes to the bookings you may see',
    access: ROLES,
    // With `localPush`, a server whose push is the local stand-in delivers it on this stream.
    query: v.object({ localPush: v.optional(flag) }),
    download: 'text/event-stream',
  },
});

import { BOOKING_STATUSES, idField } from '@kickstand/domain';
import * as v from 'valibot';
import { defineRoutes } from '../route';
import { id, instant, page, paging } from '../shapes';

export const NOTICE_KINDS = [
  'booked',
  'status',
  'rescheduled',
  'update',
  'extra_work',
  'reminder',
  'due',
] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];

const noticeSchema = v.object({
  id,
  kind: v.picklist(NOTICE_KINDS),
  /** In the reader's language. */
  headline: v.string(),
  body: v.string(),
  bookingId: v.nullable(id),
  motorcycleId: v.nullable(id),
  /** The booking's status when the notice was written. */
  status: v.nullable(v.picklist(BOOKING_STATUSES)),
  createdAt: instant,
  readAt: v.nullable(instant),
});
export type Notice = v.InferOutput<typeof noticeSchema>;

const channelHealthSchema = v.object({
  gateway: v.picklist(['live', 'local']),
  state: v.picklist(['ok', 'idle', 'delayed', 'failing']),
  waiting: v.number(),
  oldestWaitingAt: v.nullable(instant),
  sentLastDay: v.number(),
  failedLastDay: v.number(),
  lastSentAt: v.nullable(instant),
  /** The last day's failures by error code. */
  problems: v.array(
    v.object({ reason: v.string(), count: v.number(), lastAt: instant, retrying: v.boolean() }),
  ),
});

export const deliveryHealthSchema = v.object({
  push: channelHealthSchema,
  mail: channelHealthSchema,
});

export const noticeRoutes = defineRoutes({
  listNotices: {
    method: 'GET',
    path: '/notices',
    summary: 'Your inbox, newest first',
    access: ['owner'],
    query: v.object(paging),
    reply: page(noticeSchema),
  },
  countUnreadNotices: {
    method: 'GET',
    path: '/notices/unread',
    summary: 'How many of your notices are unread',
    access: ['owner'],
    reply: v.object({ count: v.number() }),
  },
  markNoticesRead: {
    method: 'POST',
    path: '/notices/read',
    summary: 'Mark a notice and all older ones as read',
    access: ['owner'],
    body: v.object({ throughId: idField }),
  },
});

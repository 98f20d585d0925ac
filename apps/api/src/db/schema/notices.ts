import { DEVICE_PLATFORMS, NOTICE_KINDS } from '@kickstand/contract';
import type { BookingStatus } from '@kickstand/domain';
import { type SQL, sql } from 'drizzle-orm';
import {
  bigint,
  index,
  integer,
  jsonb,
  type PgColumn,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { sessions, users } from './accounts';
import { bookings } from './bookings';
import { instant, primaryId } from './columns';
import { motorcycles } from './motorcycles';

/** `local` is a running app that the push stand-in reaches over its event stream. */
export const devicePlatform = pgEnum('device_platform', [...DEVICE_PLATFORMS, 'local']);

export const devices = pgTable(
  'device_registrations',
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    platform: devicePlatform().notNull(),
    pushToken: text().notNull().unique('device_registrations_token'),
    endpointId: text().notNull(),
    updatedAt: instant().notNull(),
  },
  (device) => [
    index('device_registrations_by_user').on(device.userId),
    index('device_registrations_by_session').on(device.sessionId),
  ],
);
export type DeviceRow = typeof devices.$inferSelect;

/** What was true when a notice was written. It is worded later, in the reader's language. */
export interface NoticeFacts {
  model: string | null;
  plate: string | null;
  serviceName: string;
  booking?: { protocol: string; status: BookingStatus; localDate: string; localTime: string };
  /** The workshop's own words: an update, proposed work, or the reason for cancelling. */
  detail?: string | null;
  /** What an update changed. */
  waitingForParts?: boolean;
  expectedReady?: { localDate: string; localTime: string } | null;
  /** `detail` names extra work that is no longer proposed. */
  withdrawn?: true;
  price?: { minor: number; currency: string };
  overdue?: boolean;
}

export const notices = pgTable(
  'notices',
  {
    id: primaryId(),
    /** Drawn while the booking is locked, so it orders a booking's notices as they happened. */
    position: bigint({ mode: 'number' }).notNull().generatedByDefaultAsIdentity(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    kind: text({ enum: NOTICE_KINDS }).notNull(),
    bookingId: uuid().references(() => bookings.id),
    motorcycleId: uuid().references(() => motorcycles.id, { onDelete: 'cascade' }),
    facts: jsonb().$type<NoticeFacts>().notNull(),
    createdAt: instant().notNull(),
    readAt: instant(),
  },
  (notice) => [
    index('notices_by_user').on(notice.userId, notice.position),
    index('notices_by_age').on(notice.createdAt),
    index('notices_by_motorcycle')
      .on(notice.motorcycleId)
      .where(sql`${notice.motorcycleId} is not null`),
  ],
);
export type NoticeRow = typeof notices.$inferSelect;

/** Literal, not bound, so that prepared statements can use the partial index below. */
export function isPending(state: PgColumn): SQL {
  return sql`${state} = 'pending'`;
}

/** One notice on its way to one device or mailbox. */
export const deliveries = pgTable(
  'deliveries',
  {
    noticeId: uuid()
      .notNull()
      .references(() => notices.id, { onDelete: 'cascade' }),
    /** The device, or for mail the user. No foreign key, so a sign-out never fails a booking. */
    recipientId: uuid().notNull(),
    channel: text({ enum: ['push', 'mail'] }).notNull(),
    /** `dropped` means that it is no longer wanted, which is nobody's failure. */
    state: text({ enum: ['pending', 'sent', 'failed', 'dropped'] })
      .notNull()
      .default('pending'),
    failures: integer().notNull().default(0),
    /** The code of the failure that it is waiting after or ended with. */
    reason: text(),
    /** Set until the push service's receipt has been read. */
    receiptId: text(),
    /** When to try again, or to ask for the receipt. */
    dueAt: instant().notNull(),
    updatedAt: instant().notNull(),
  },
  (delivery) => [
    primaryKey({ columns: [delivery.noticeId, delivery.recipientId] }),
    index('deliveries_pending').on(delivery.recipientId).where(isPending(delivery.state)),
    index('deliveries_awaiting_receipt')
      .on(delivery.dueAt)
      .where(sql`${delivery.receiptId} is not null`),
    index('deliveries_by_age').on(delivery.updatedAt),
  ],
);
export type DeliveryRow = typeof deliveries.$inferSelect;

/** What came of each sign-up or reset mail, for the System page. It says nothing of who or what. */
export const accountMails = pgTable(
  'account_mails',
  { id: primaryId(), at: instant().notNull(), failure: text() },
  (mail) => [index('account_mails_by_age').on(mail.at)],
);

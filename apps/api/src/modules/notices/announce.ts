import { randomUUID } from 'node:crypto';
import type { NoticeKind } from '@kickstand/contract';
import type { Tx } from '../../db/database';
import type { BookingRow } from '../../db/schema/bookings';
import type { NoticeFacts, notices } from '../../db/schema/notices';
import type { Services } from '../../services';
import { bookingChanged, inboxChanged, publish } from '../live/publish';
import { planDeliveries } from './delivery/plan';
import { deliverSoon } from './delivery/run';

export type BookingNoticeKind = Exclude<NoticeKind, 'reminder' | 'due'>;

type NewNotice = Omit<typeof notices.$inferInsert, 'id' | 'createdAt'>;

/** What a notice says beyond the booking itself. */
type News = Pick<
  NoticeFacts,
  'detail' | 'waitingForParts' | 'expectedReady' | 'price' | 'withdrawn'
>;

type AnnouncedBooking = Pick<
  BookingRow,
  | 'id'
  | 'ownerId'
  | 'unitId'
  | 'protocol'
  | 'status'
  | 'model'
  | 'plate'
  | 'serviceName'
  | 'localDate'
  | 'localTime'
  | 'cancelReason'
>;

export interface DueService {
  userId: string;
  motorcycleId: string;
  model: string;
  plate: string;
  serviceName: string;
  overdue: boolean;
}

/**
 * Belongs in the transaction of every change to a booking, and costs it one round trip. Open
 * screens always hear of the change; given a `kind`, the owner is told as well.
 */
export async function announceBooking(
  services: Services,
  tx: Tx,
  booking: AnnouncedBooking,
  kind?: BookingNoticeKind,
  news?: News,
): Promise<void> {
  await Promise.all([
    publish(tx, [bookingChanged(booking)]),
    kind && file(services, tx, noticesAbout([booking], kind, news)),
  ]);
}

export function notifyReminders(services: Services, tx: Tx, list: BookingRow[]): Promise<void> {
  return notify(services, tx, noticesAbout(list, 'reminder'));
}

export function notifyDue(services: Services, tx: Tx, list: DueService[]): Promise<void> {
  const drafts = list.map(({ userId, motorcycleId, model, plate, serviceName, overdue }) => ({
    userId,
    motorcycleId,
    kind: 'due' as const,
    facts: { model, plate, serviceName, overdue },
  }));
  return notify(services, tx, drafts);
}

function noticesAbout(list: AnnouncedBooking[], kind: NoticeKind, news?: News): NewNotice[] {
  return list.flatMap(({ id, ownerId, model, plate, serviceName, cancelReason, ...rest }) => {
    if (!ownerId) return [];
    const { protocol, status, localDate, localTime } = rest;
    const booking = { protocol, status, localDate, localTime };
    const facts = { model, plate, serviceName, booking, detail: cancelReason, ...news };
    return [{ userId: ownerId, kind, bookingId: id, facts }];
  });
}

async function notify(services: Services, tx: Tx, drafts: NewNotice[]): Promise<void> {
  const messages = drafts.map(({ userId, bookingId }) => inboxChanged(userId, bookingId));
  await Promise.all([publish(tx, messages), file(services, tx, drafts)]);
}

const INSERT_NOTICES = `
  INSERT INTO notices (id, user_id, kind, booking_id, motorcycle_id, facts, created_at)
  SELECT *, $2 FROM jsonb_to_recordset($1)
    AS (id uuid, "userId" uuid, kind text, "bookingId" uuid, "motorcycleId" uuid, facts jsonb)`;

async function file(services: Services, tx: Tx, drafts: NewNotice[]): Promise<void> {
  if (drafts.length === 0) return;
  const rows = drafts.map((draft) => ({ ...draft, id: randomUUID() }));
  const values = [JSON.stringify(rows), services.clock.now()];
  const [, channels] = await Promise.all([
    tx.$client.query({ name: 'insert_notices', text: INSERT_NOTICES }, values),
    planDeliveries(services, tx, rows),
  ]);
  deliverSoon(services, tx, channels);
}

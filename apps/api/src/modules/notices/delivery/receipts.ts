import { DAY } from '@kickstand/domain';
import { and, eq, exists, gt, isNotNull, lte, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Db } from '../../../db/database';
import { type DeliveryRow, deliveries, type NoticeRow, notices } from '../../../db/schema/notices';
import type { PushOutcome } from '../../../gateways/push/gateway';
import type { Services } from '../../../services';
import { progress, RECEIPT_DELAY } from './progress';
import { type Result, record } from './record';

const BATCH_SIZE = 900;
const RECEIPTS_KEPT_FOR = DAY;

interface AwaitingReceipt {
  delivery: DeliveryRow;
  notice: NoticeRow;
  /** The device has since been sent a later notice of the same booking. */
  overtaken: boolean;
}

/** A ticket only says that a push was queued; its receipt says whether Apple or Google took it. */
export async function sweepReceipts(services: Services): Promise<void> {
  const { database, push, clock } = services;
  const claimed = await claim(database.db, clock.now());
  if (claimed.length === 0) return;
  const receipts = await push.receipts(claimed.map(({ delivery }) => delivery.receiptId as string));
  const results = claimed.flatMap((awaiting) =>
    resultOf(awaiting, receipts.get(awaiting.delivery.receiptId as string), clock.now()),
  );
  await database.transaction((tx) => record(services, tx, results));
  if (claimed.length === BATCH_SIZE) await sweepReceipts(services);
}

function resultOf(
  { delivery, notice, overtaken }: AwaitingReceipt,
  receipt: PushOutcome | undefined,
  now: Date,
): Result[] {
  const closed = [{ notice, delivery: { ...delivery, receiptId: null } }];
  if (!receipt)
    return now.getTime() - delivery.updatedAt.getTime() > RECEIPTS_KEPT_FOR ? closed : [];
  if (receipt.result === 'sent') return closed;
  // Sent again now, it would arrive after newer news.
  const outcome: PushOutcome =
    receipt.result === 'retry' && overtaken ? { ...receipt, result: 'refused' } : receipt;
  return [{ notice, outcome, delivery: progress(delivery, outcome, notice.createdAt, now) }];
}

/** Moving `dueAt` on keeps other instances away, and is the retry if no receipt comes. */
function claim(db: Db, now: Date): Promise<AwaitingReceipt[]> {
  const due = db
    .select({ noticeId: deliveries.noticeId, recipientId: deliveries.recipientId })
    .from(deliveries)
    .where(and(isNotNull(deliveries.receiptId), lte(deliveries.dueAt, now)))
    .limit(BATCH_SIZE)
    .for('update', { skipLocked: true });
  const later = alias(deliveries, 'later');
  const laterNotice = alias(notices, 'later_notice');
  const laterSent = db
    .select({ id: laterNotice.id })
    .from(laterNotice)
    .innerJoin(later, eq(later.noticeId, laterNotice.id))
    .where(
      and(
        eq(laterNotice.userId, notices.userId),
        gt(laterNotice.position, notices.position),
        eq(laterNotice.bookingId, notices.bookingId),
        eq(later.recipientId, deliveries.recipientId),
        eq(later.state, 'sent'),
      ),
    );
  return db
    .update(deliveries)
    .set({ dueAt: new Date(now.getTime() + RECEIPT_DELAY) })
    .from(notices)
    .where(
      and(
        eq(notices.id, deliveries.noticeId),
        sql`(${deliveries.noticeId}, ${deliveries.recipientId}) in ${due}`,
      ),
    )
    .returning({
      delivery: deliveries,
      notice: notices,
      overtaken: exists(laterSent).mapWith(Boolean),
    });
}

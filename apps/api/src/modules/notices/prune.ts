import { DAY } from '@kickstand/domain';
import { and, inArray, lt, ne, sql } from 'drizzle-orm';
import { accountMails, deliveries, notices } from '../../db/schema/notices';
import type { Services } from '../../services';

const NOTICES_KEPT_FOR = 180 * DAY;
const DELIVERIES_KEPT_FOR = 7 * DAY;
/** Small enough never to meet the statement time-out; the next sweep takes the rest. */
const BATCH_SIZE = 5_000;

export async function pruneNotices({ database: { db }, clock }: Services): Promise<void> {
  const ago = (ms: number): Date => new Date(clock.now().getTime() - ms);
  const oldDeliveries = db
    .select({ noticeId: deliveries.noticeId, recipientId: deliveries.recipientId })
    .from(deliveries)
    .where(and(lt(deliveries.updatedAt, ago(DELIVERIES_KEPT_FOR)), ne(deliveries.state, 'pending')))
    .limit(BATCH_SIZE);
  const oldNotices = db
    .select({ id: notices.id })
    .from(notices)
    .where(lt(notices.createdAt, ago(NOTICES_KEPT_FOR)))
    .limit(BATCH_SIZE);
  await db
    .delete(deliveries)
    .where(sql`(${deliveries.noticeId}, ${deliveries.recipientId}) in ${oldDeliveries}`);
  await db.delete(notices).where(inArray(notices.id, oldNotices));
  await db.delete(accountMails).where(lt(accountMails.at, ago(DELIVERIES_KEPT_FOR)));
}

import { MINUTE } from '@kickstand/domain';
import { and, lte } from 'drizzle-orm';
import { deliveries, isPending } from '../../../db/schema/notices';
import type { Services } from '../../../services';

const BATCH_SIZE = 5_000;

/**
 * Frees the jobs of a process that died, and queues again any overdue delivery whose job is
 * missing, as all are after a restore.
 */
export async function recoverDeliveries({ database, jobs, clock }: Services): Promise<void> {
  await jobs.recover();
  const overdueSince = new Date(clock.now().getTime() - MINUTE);
  const overdue = await database.db
    .select({ queue: deliveries.channel, id: deliveries.noticeId, dueAt: deliveries.dueAt })
    .from(deliveries)
    .where(and(isPending(deliveries.state), lte(deliveries.dueAt, overdueSince)))
    .orderBy(deliveries.dueAt)
    .limit(BATCH_SIZE);
  await jobs.add(database.db, overdue);
}

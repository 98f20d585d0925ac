import type { NoticeKind } from '@kickstand/contract';
import type { Tx } from '../../../db/database';
import type { DeliveryRow, NoticeRow } from '../../../db/schema/notices';
import type { Services } from '../../../services';

export type Channel = DeliveryRow['channel'];

type Planned = Pick<NoticeRow, 'id' | 'userId' | 'kind'>;

/** These carry the calendar file, so they are mailed even to a rider whom push reaches. */
const ALWAYS_MAILED: readonly NoticeKind[] = ['booked', 'rescheduled'];

const PLAN = `
  WITH notice AS (SELECT * FROM jsonb_to_recordset($1)
    AS (id uuid, "userId" uuid, push boolean, "alwaysMail" boolean))
  INSERT INTO deliveries (notice_id, recipient_id, channel, due_at, updated_at)
  SELECT notice.id, recipient.id, recipient.channel, $2, $2
  FROM notice, LATERAL (
    SELECT id, 'push' AS channel FROM device_registrations
    WHERE user_id = notice."userId" AND notice.push
    UNION ALL
    SELECT id, 'mail' FROM user_profiles
    WHERE id = notice."userId" AND email_enabled AND (notice."alwaysMail" OR NOT EXISTS (
      SELECT FROM device_registrations WHERE user_id = notice."userId" AND platform <> 'local'))
  ) AS recipient
  ON CONFLICT DO NOTHING`;

/**
 * Records whom each notice must reach and queues the work: a push to every device, and a mail
 * where no phone takes push. Planning again adds only what is missing.
 */
export async function planDeliveries(
  { clock, jobs }: Services,
  tx: Tx,
  list: Planned[],
  { mailOnly = false } = {},
): Promise<Channel[]> {
  const now = clock.now();
  const rows = list.map(({ id, userId, kind }) => ({
    id,
    userId,
    push: !mailOnly && kind !== 'booked',
    alwaysMail: ALWAYS_MAILED.includes(kind),
  }));
  // Queued without waiting to see who the recipients are: a job that finds none just ends.
  const work = rows.flatMap(({ id, push }) => {
    const channels: Channel[] = push ? ['push', 'mail'] : ['mail'];
    return channels.map((queue) => ({ queue, id, dueAt: now }));
  });
  await Promise.all([
    tx.$client.query({ name: 'plan_deliveries', text: PLAN }, [JSON.stringify(rows), now]),
    jobs.add(tx, work),
  ]);
  return [...new Set(work.map(({ queue }) => queue))];
}

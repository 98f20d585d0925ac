import { inArray } from 'drizzle-orm';
import type { Tx } from '../../../db/database';
import { type DeliveryRow, devices, type NoticeRow } from '../../../db/schema/notices';
import type { Services } from '../../../services';
import { removeDevices } from '../../devices/registrations';
import { planDeliveries } from './plan';
import type { Outcome } from './progress';

export interface Result {
  delivery: DeliveryRow;
  notice: NoticeRow;
  /** Absent when the delivery only had to wait for its turn. */
  outcome?: Outcome;
}

const UPDATE_DELIVERIES = `
  UPDATE deliveries SET state = next.state, failures = next.failures, reason = next.reason,
    receipt_id = next."receiptId", due_at = next."dueAt", updated_at = next."updatedAt"
  FROM jsonb_to_recordset($1) AS next("noticeId" uuid, "recipientId" uuid, state text,
    failures int, reason text, "receiptId" text, "dueAt" timestamptz, "updatedAt" timestamptz)
  WHERE notice_id = any($2) AND notice_id = next."noticeId" AND recipient_id = next."recipientId"`;

/** Saves what became of each delivery, queues the retries, and forgets dead devices. */
export async function record(services: Services, tx: Tx, results: Result[]): Promise<void> {
  if (results.length === 0) return;
  const rows = results.map(({ delivery }) => delivery);
  // A notice has one job per channel, and of several that are added the first one stays.
  const retries = rows
    .filter(({ state }) => state === 'pending')
    .sort((a, b) => a.dueAt.getTime() - b.dueAt.getTime())
    .map(({ channel, noticeId, dueAt }) => ({ queue: channel, id: noticeId, dueAt }));
  const values = [JSON.stringify(rows), rows.map(({ noticeId }) => noticeId)];
  await Promise.all([
    tx.$client.query({ name: 'update_deliveries', text: UPDATE_DELIVERIES }, values),
    services.jobs.add(tx, retries),
  ]);
  await replaceLostPushes(services, tx, results);
  logFailures(services, results);
}

/** A rider whose last phone turns out to be gone gets the notice by mail instead. */
async function replaceLostPushes(services: Services, tx: Tx, results: Result[]): Promise<void> {
  const dead = results.filter(({ outcome }) => outcome?.result === 'unregistered');
  if (dead.length === 0) return;
  const deviceIds = dead.map(({ delivery }) => delivery.recipientId);
  await removeDevices(services, tx, inArray(devices.id, deviceIds));
  const lost = dead.map(({ notice }) => notice);
  await planDeliveries(services, tx, lost, { mailOnly: true });
}

function logFailures({ log }: Services, results: Result[]): void {
  for (const { delivery, outcome } of results) {
    if (!outcome || !delivery.reason) continue;
    const { noticeId, channel, state, reason, failures } = delivery;
    log.warn({ noticeId, channel, state, reason, failures }, 'A delivery failed');
  }
}

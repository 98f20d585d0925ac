import { DAY, MINUTE } from '@kickstand/domain';
import type { DeliveryRow } from '../../../db/schema/notices';
import type { PushOutcome } from '../../../gateways/push/gateway';

export type Outcome = PushOutcome | { result: 'unwanted' };

export const RETRY_FOR = DAY;
export const RECEIPT_DELAY = 15 * MINUTE;
const FIRST_PAUSE = 5_000;
const LONGEST_PAUSE = 5 * MINUTE;

/** What a delivery becomes after an attempt, or after the receipt for one. */
export function progress(
  delivery: DeliveryRow,
  outcome: Outcome,
  writtenAt: Date,
  now: Date,
): DeliveryRow {
  const after = (ms: number): Date => new Date(now.getTime() + ms);
  const next = { ...delivery, reason: null, receiptId: null, updatedAt: now };
  if (outcome.result === 'unwanted') return { ...next, state: 'dropped' };
  if (outcome.result === 'sent') {
    const receiptId = outcome.receiptId ?? null;
    return { ...next, state: 'sent', receiptId, dueAt: after(RECEIPT_DELAY) };
  }

  const failed = { ...next, failures: delivery.failures + 1, reason: outcome.reason };
  if (outcome.result === 'unregistered') return { ...failed, state: 'dropped' };
  const expired = now.getTime() - writtenAt.getTime() >= RETRY_FOR;
  if (outcome.result === 'refused' || expired) return { ...failed, state: 'failed' };
  const pause = Math.min(FIRST_PAUSE * 2 ** delivery.failures, LONGEST_PAUSE);
  return { ...failed, state: 'pending', dueAt: after(pause) };
}

import { randomId } from '../../platform/random-id';
import { openDraft } from './drafts';
import { refusalOf } from './failure';

/**
 * Sends a write under an idempotency key, which is kept, across a restart too, until the outcome
 * is known. A retry after a lost reply then finds what the first try made.
 */
export async function sendOnce<Result>(
  name: string,
  send: (idempotencyKey: string) => Promise<Result>,
): Promise<Result> {
  const attempt = openDraft<string>(`attempt:${name}`);
  const key = attempt.read() ?? randomId();
  attempt.write(key);
  try {
    const result = await send(key);
    attempt.write(undefined);
    return result;
  } catch (error) {
    // A request that was turned away for its rate says nothing about the one before it.
    const status = refusalOf(error)?.status;
    if (status !== undefined && status !== 429) attempt.write(undefined);
    throw error;
  }
}

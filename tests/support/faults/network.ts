import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Answer, Send } from '../../../apps/api/src/testing/caller';
import type { ApiProcess } from '../processes';

const RETRY_PAUSE_MS = 100;
const MAX_TRIES = 600;

export function anyOf<Item>(items: readonly Item[]): Item {
  return items[randomInt(items.length)] as Item;
}

/** What stands between the apps and the instances: a load balancer and a mobile network. */
export class Network {
  dropsReplies = false;
  readonly counts = { requests: 0, unreachable: 0, unavailable: 0, dropped: 0 };

  constructor(private readonly instances: readonly ApiProcess[]) {}

  readonly send: Send = async (path, init) => {
    this.counts.requests++;
    const isDropped = this.dropsReplies && init.method !== 'GET' && randomInt(2) === 0;
    // Hanging up early makes the retry race the request that it repeats.
    const signal = isDropped ? AbortSignal.timeout(randomInt(2, 40)) : undefined;
    const reply = fetch(anyOf(this.instances).url + path, { ...init, signal });
    if (!isDropped) return reply;
    await reply.then((answer) => answer.arrayBuffer()).catch(() => {});
    this.counts.dropped++;
    throw new Error('The reply was lost');
  };

  /** Repeats a call, as the app does, until it has an answer that settles the matter. */
  async persist<Body>(call: () => Promise<Answer<Body>>): Promise<Answer<Body>> {
    for (let tries = 1; tries <= MAX_TRIES; tries++) {
      const answer = await call().catch(() => undefined);
      if (answer && answer.status !== 503) return answer;
      this.counts[answer ? 'unavailable' : 'unreachable']++;
      if (!this.dropsReplies) await sleep(RETRY_PAUSE_MS);
    }
    throw new Error(`No answer in ${MAX_TRIES} tries`);
  }
}

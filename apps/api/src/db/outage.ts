import { setTimeout as sleep } from 'node:timers/promises';
import { isUnavailable } from './errors';

// Half a minute in all: longer than a restart of Postgres, shorter than the claim on a job.
const PAUSES_MS = [100, 400, 1_000, 1_500, 3_000, 6_000, 8_000, 10_000];

/** Repeats `work` while the database is briefly away. It must be safe to do twice. */
export async function throughOutage<T>(work: () => Promise<T>): Promise<T> {
  for (const pause of PAUSES_MS) {
    try {
      return await work();
    } catch (error) {
      if (!isUnavailable(error)) throw error;
      await sleep(pause);
    }
  }
  return work();
}

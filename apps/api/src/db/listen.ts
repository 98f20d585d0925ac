import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { StopListening } from './database';

const RETRY_MS = 1_000;
const PING_MS = 15_000;

/** Listens on a connection of its own. Resolves after the first attempt, whatever came of it. */
export function listenToPostgres(
  config: pg.ClientConfig,
  channel: string,
  onMessage: (payload: string) => void,
  onState: (listening: boolean) => void,
): Promise<StopListening> {
  let stopped = false;
  let interruption = new AbortController();

  /** Returns when the connection fails or listening is stopped. */
  async function holdConnection(onListening: () => void): Promise<void> {
    const client = new pg.Client({ ...config, query_timeout: PING_MS });
    const attempt = new AbortController();
    interruption = attempt;
    client.on('error', () => attempt.abort());
    client.on('notification', ({ payload }) => onMessage(payload ?? ''));
    try {
      await client.connect();
      await client.query(`LISTEN ${pg.escapeIdentifier(channel)}`);
      onListening();
      for (;;) {
        await sleep(PING_MS, undefined, { signal: attempt.signal });
        // A link that died silently looks like a quiet channel until something is sent on it.
        await client.query('SELECT');
      }
    } catch {
      await client.end();
    }
  }

  async function keepListening(report: (listening: boolean) => void): Promise<void> {
    while (!stopped) {
      await holdConnection(() => report(true));
      if (stopped) return;
      report(false);
      await sleep(RETRY_MS);
    }
  }

  return new Promise((resolve) => {
    let known: boolean | undefined;
    const finished = keepListening((listening) => {
      if (listening !== known) onState(listening);
      known = listening;
      resolve(async () => {
        stopped = true;
        interruption.abort();
        await finished;
      });
    });
  });
}

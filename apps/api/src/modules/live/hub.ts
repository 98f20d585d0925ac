import { HEARTBEAT_MS } from '@kickstand/contract';
import type { Database, StopListening } from '../../db/database';
import type { Log } from '../../log';
import { type Audience, LIVE_CHANNEL, type LiveMessage } from './publish';

export interface Subscriber {
  write(frame: Uint8Array): void;
  end(): void;
}

/** This instance's open streams, fed by one LISTEN connection. */
export interface LiveHub {
  /** Starts listening on first use. While this is false a stream would hear nothing. */
  available(): Promise<boolean>;
  /** Returns the function that unsubscribes. */
  subscribe(audiences: Audience[], subscriber: Subscriber): () => void;
  count(audience: Audience): number;
  /** Ends every stream and refuses new ones. */
  close(): Promise<void>;
}

const encoder = new TextEncoder();
export const HEARTBEAT = encoder.encode(':\n\n');

export function createLiveHub(database: Database, log: Log, enabled = true): LiveHub {
  const everyone = new Set<Subscriber>();
  const byAudience = new Map<Audience, Set<Subscriber>>();
  let open = enabled;
  let listening = false;
  let started: Promise<StopListening> | undefined;
  let heartbeat: NodeJS.Timeout | undefined;

  function relay(payload: string): void {
    const { to, event } = JSON.parse(payload) as LiveMessage;
    const subscribers = new Set(to.flatMap((audience) => [...(byAudience.get(audience) ?? [])]));
    if (subscribers.size === 0) return;
    const frame = event && encoder.encode(`data: ${JSON.stringify(event)}\n\n`);
    for (const subscriber of subscribers) {
      if (frame) subscriber.write(frame);
      else subscriber.end();
    }
  }

  /** Messages are lost while nobody listens. Ending the streams makes each app catch up. */
  function setListening(value: boolean): void {
    listening = value;
    if (!value) for (const subscriber of everyone) subscriber.end();
  }

  async function start(): Promise<StopListening> {
    const stop = await database.listen(LIVE_CHANNEL, relay, (value) => {
      if (!value) log.warn('Live updates are unavailable; apps poll instead');
      setListening(value);
    });
    heartbeat = setInterval(() => {
      for (const subscriber of everyone) subscriber.write(HEARTBEAT);
    }, HEARTBEAT_MS).unref();
    return stop;
  }

  return {
    async available() {
      if (!open) return false;
      started ??= start().catch((error: unknown) => {
        started = undefined;
        throw error;
      });
      await started;
      return open && listening;
    },
    subscribe(audiences, subscriber) {
      everyone.add(subscriber);
      for (const audience of audiences) {
        byAudience.set(audience, (byAudience.get(audience) ?? new Set()).add(subscriber));
      }
      return () => {
        everyone.delete(subscriber);
        for (const audience of audiences) {
          const members = byAudience.get(audience);
          members?.delete(subscriber);
          if (members?.size === 0) byAudience.delete(audience);
        }
      };
    },
    count: (audience) => byAudience.get(audience)?.size ?? 0,
    async close() {
      open = false;
      setListening(false);
      const stop = await started?.catch(() => undefined);
      clearInterval(heartbeat);
      await stop?.();
    },
  };
}

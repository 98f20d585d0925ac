import { HEARTBEAT_MS, type LiveEvent, routes, toWire } from '@kickstand/contract';
import { MINUTE } from '@kickstand/domain';
import { createParser } from 'eventsource-parser';
import { apiOrigin } from '../platform/origin';
import { streamingFetch } from '../platform/streaming-fetch';
import { getAccessToken } from './core/sign-in';

/** Two heartbeats missed: the link has died without saying so, or a proxy is holding it back. */
const LONGEST_SILENCE = 2.5 * HEARTBEAT_MS;
const FIRST_PAUSE = 1_000;
const LONGEST_PAUSE = MINUTE;
/** A stream that is cut sooner than this counts as a failure to connect. */
const STEADY_AFTER = 10_000;

export interface StreamListener {
  /** Whatever happened before this was not heard. */
  onOpen(): void;
  onEvent(event: LiveEvent): void;
  onEnd(): void;
}

/** Holds `GET /events` open, reconnecting for as long as it takes. Returns how to stop. */
export function followEvents(listener: StreamListener): () => void {
  let stopped = false;
  let connection: AbortController;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let refusedToken: string | undefined;
  let failures = 0;

  function after(ms: number, task: () => void): void {
    clearTimeout(timer);
    if (!stopped) timer = setTimeout(task, ms);
  }

  async function read(onChunk: (text: string) => void): Promise<void> {
    const token = await getAccessToken(refusedToken);
    const { url } = toWire(routes.streamEvents, { query: { localPush: true } });
    const { status, body } = await streamingFetch(apiOrigin + url, {
      headers: { accept: 'text/event-stream', authorization: `Bearer ${token}` },
      signal: connection.signal,
    });
    if (status === 401) refusedToken = token;
    if (status !== 200 || !body) return;
    const reader = body.getReader();
    const decoder = new TextDecoder();
    for (let chunk = await reader.read(); !chunk.done && !stopped; chunk = await reader.read()) {
      onChunk(decoder.decode(chunk.value, { stream: true }));
    }
  }

  async function connect(): Promise<void> {
    connection = new AbortController();
    const hangUp = (): void => connection.abort();
    const parser = createParser({ onEvent: ({ data }) => listener.onEvent(JSON.parse(data)) });
    let openedAt: number | undefined;
    after(LONGEST_SILENCE, hangUp);
    // However it ends, the answer is the same: wait, and connect again.
    await read((text) => {
      after(LONGEST_SILENCE, hangUp);
      if (openedAt === undefined) listener.onOpen();
      openedAt ??= Date.now();
      parser.feed(text);
    }).catch(() => undefined);
    hangUp();
    if (openedAt !== undefined && !stopped) listener.onEnd();
    if (openedAt !== undefined && Date.now() - openedAt >= STEADY_AFTER) failures = 0;
    // Varied, so that a server's restart does not bring every app back in the same instant.
    const pause = Math.min(FIRST_PAUSE * 2 ** failures++, LONGEST_PAUSE);
    after(pause * (1 - Math.random() / 2), connect);
  }

  void connect();
  return () => {
    stopped = true;
    clearTimeout(timer);
    connection.abort();
  };
}

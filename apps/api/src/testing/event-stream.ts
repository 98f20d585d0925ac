import type { LiveEvent } from '@kickstand/contract';
import type { TestCaller } from './caller';

export interface Listener {
  status: number;
  /** Grows as events arrive. */
  events: LiveEvent[];
  ended: boolean;
  close(): Promise<void>;
}

/** Opens `GET /events` and keeps what it hears. */
export async function listen(caller: TestCaller, query = ''): Promise<Listener> {
  const reply = await caller.raw(`/api/v1/events${query}`);
  const reader = (reply.body as ReadableStream).pipeThrough(new TextDecoderStream()).getReader();
  const listener: Listener = {
    status: reply.status,
    events: [],
    ended: false,
    close: () => reader.cancel(),
  };

  async function collect(): Promise<void> {
    let unread = '';
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      const frames = (unread + chunk.value).split('\n\n');
      unread = frames.pop() ?? '';
      const data = frames.filter((frame) => frame.startsWith('data: '));
      listener.events.push(...data.map((frame) => JSON.parse(frame.slice('data: '.length))));
    }
  }

  void collect()
    .catch(() => {})
    .finally(() => {
      listener.ended = true;
    });
  return listener;
}

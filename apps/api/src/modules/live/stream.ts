import { MINUTE } from '@kickstand/domain';
import { HEARTBEAT, type LiveHub } from './hub';
import type { Audience } from './publish';

/** A reader this far behind has gone. If it has not, it reconnects and catches up. */
const MAX_UNREAD_FRAMES = 500;

/** No longer than an access token lasts, and varied so that apps do not all return at once. */
function lifetime(): number {
  return (10 + 5 * Math.random()) * MINUTE;
}

export interface EventStream {
  body: ReadableStream<Uint8Array>;
  end(): void;
}

export function openEventStream(hub: LiveHub, audiences: Audience[]): EventStream {
  let controller: ReadableStreamDefaultController<Uint8Array>;
  let open = true;
  const body = new ReadableStream<Uint8Array>(
    {
      start(started) {
        controller = started;
        // Something must be written before the headers leave.
        controller.enqueue(HEARTBEAT);
      },
      cancel: release,
    },
    { highWaterMark: MAX_UNREAD_FRAMES },
  );
  const unsubscribe = hub.subscribe(audiences, { write, end });
  const expiry = setTimeout(end, lifetime()).unref();

  function write(frame: Uint8Array): void {
    if (controller.desiredSize) controller.enqueue(frame);
    else end();
  }

  function release(): void {
    open = false;
    unsubscribe();
    clearTimeout(expiry);
  }

  function end(): void {
    if (!open) return;
    release();
    controller.close();
  }

  return { body, end };
}

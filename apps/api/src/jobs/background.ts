import type { Log } from '../log';

export interface Background {
  /** Lets work outlive its request. A failure is logged and goes no further. */
  run(work: Promise<unknown>): void;
  /** Resolves once nothing is running, work started meanwhile included. */
  settled(): Promise<void>;
}

/** `keepAlive` is a serverless platform's `waitUntil`. */
export function createBackground(
  log: Log,
  keepAlive?: (work: Promise<unknown>) => void,
): Background {
  const running = new Set<Promise<unknown>>();
  return {
    run(work) {
      const watched: Promise<unknown> = work
        .catch((err: unknown) => log.error({ err }, 'Background work failed'))
        .finally(() => running.delete(watched));
      running.add(watched);
      keepAlive?.(watched);
    },
    async settled() {
      while (running.size > 0) await Promise.all(running);
    },
  };
}

import { type Log, logFailure } from '../log';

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
  const running = new Map<Promise<unknown>, Promise<unknown>>();
  return {
    run(work) {
      // Many requests may hand over one shared loop, whose failure is logged once.
      const watched =
        running.get(work) ??
        work
          .catch((err: unknown) => logFailure(log, err, 'Background work failed'))
          .finally(() => running.delete(work));
      running.set(work, watched);
      keepAlive?.(watched);
    },
    async settled() {
      while (running.size > 0) await Promise.all(running.values());
    },
  };
}

export interface Drainer {
  /**
   * Repeats `step` for as long as it reports more to do. Calls that overlap share one loop, which
   * takes one more step for them, so a burst of calls becomes a few large batches.
   */
  drain(key: string, step: () => Promise<boolean>): Promise<void>;
  /** Ends each loop once every call so far has had one step. What is left stays queued. */
  stop(): void;
}

interface Loop {
  calledAgain: boolean;
  finished: Promise<void>;
}

export function createDrainer(): Drainer {
  const loops = new Map<string, Loop>();
  let stopped = false;

  async function repeat(key: string, loop: Loop, step: () => Promise<boolean>): Promise<void> {
    try {
      for (let more = true; more || loop.calledAgain; ) {
        loop.calledAgain = false;
        more = (await step()) && !stopped;
      }
    } finally {
      loops.delete(key);
    }
  }

  return {
    drain(key, step) {
      const running = loops.get(key);
      if (running) {
        running.calledAgain = true;
        return running.finished;
      }
      const loop: Loop = { calledAgain: false, finished: Promise.resolve() };
      loops.set(key, loop);
      loop.finished = repeat(key, loop, step);
      return loop.finished;
    },
    stop() {
      stopped = true;
    },
  };
}

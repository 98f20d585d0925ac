import { Problem } from './problem';

export const REQUEST_TIMEOUT_MS = 10_000;

export function unavailable(): Problem {
  return new Problem(503, 'unavailable', { retryAfterSeconds: 1 });
}

/**
 * Gives up on `work` after `ms`, and aborts its signal so that it cannot go on to commit. What is
 * left of it goes to `background`: a function frozen before it rolled back would keep its locks.
 */
export function withDeadline<T>(
  ms: number,
  background: (work: Promise<unknown>) => void,
  work: (deadline: AbortController) => Promise<T>,
): Promise<T> {
  const deadline = new AbortController();
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      deadline.abort();
      background(ended);
      reject(new DOMException(`No answer within ${ms} ms`, 'TimeoutError'));
    }, ms);
    const ended = work(deadline)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** Whoever hangs up tries again, and may be refused while the first try is still waiting to commit. */
export function abortOnHangUp(deadline: AbortController, { signal }: Request): void {
  const abort = (): void => deadline.abort(new DOMException('The caller hung up', 'AbortError'));
  if (signal.aborted) abort();
  else signal.addEventListener('abort', abort);
}

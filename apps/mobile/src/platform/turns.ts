let last: Promise<unknown> = Promise.resolve();

/** Runs `work` once all work given earlier has ended. */
export function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
  const result = last.then(work);
  last = result.catch(() => undefined);
  return result;
}

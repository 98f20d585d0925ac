import { useEffect, useState } from 'react';

const loaded = new WeakMap<() => Promise<unknown>, { value: unknown }>();

export async function preload(load: () => Promise<unknown>): Promise<void> {
  if (!loaded.has(load)) loaded.set(load, { value: await load() });
}

/**
 * What `load` gives, once it has; a failure goes to the error boundary. This is not Suspense, which
 * keeps its fallback up for 300 ms even when the code arrives from the cache at once.
 */
export function useLoaded<Value>(load: () => Promise<Value>): { value: Value } | undefined {
  const [outcome, setOutcome] = useState<{ error?: unknown }>();
  const result = loaded.get(load) as { value: Value } | undefined;
  useEffect(() => {
    if (result) return;
    preload(load).then(
      () => setOutcome({}),
      (error: unknown) => setOutcome({ error }),
    );
  }, [load, result]);
  if (outcome?.error) throw outcome.error;
  return result;
}

export function isOnline(): boolean {
  return navigator.onLine;
}

export function onConnectionChange(listener: () => void): () => void {
  const subscription = new AbortController();
  for (const event of ['online', 'offline']) {
    addEventListener(event, () => listener(), { signal: subscription.signal });
  }
  return () => subscription.abort();
}

import { inTurn } from './turns';

/** Web Locks exist only on HTTPS and localhost; elsewhere each tab takes turns by itself. */
export async function exclusively<Result>(work: () => Promise<Result>): Promise<Result> {
  return isSecureContext ? await navigator.locks.request('kickstand-sign-in', work) : inTurn(work);
}

export function onChangeElsewhere(storageKey: string, listener: () => void): () => void {
  const onStorage = ({ key }: StorageEvent): void => {
    if (key === storageKey) listener();
  };
  addEventListener('storage', onStorage);
  return () => removeEventListener('storage', onStorage);
}

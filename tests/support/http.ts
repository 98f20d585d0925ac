import type { Send } from '../../apps/api/src/testing/caller';

export function sendTo(origin: string): Send {
  return (path, init) => fetch(origin + path, init);
}

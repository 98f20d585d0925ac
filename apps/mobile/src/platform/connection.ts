import { API_PREFIX } from '@kickstand/contract';
import NetInfo from '@react-native-community/netinfo';
import { apiOrigin } from './origin';

const listeners = new Set<() => void>();
let online = true;

// Left alone, NetInfo on iOS would probe a Google address.
NetInfo.configure({
  reachabilityUrl: `${apiOrigin}${API_PREFIX}/health`,
  reachabilityMethod: 'GET',
  reachabilityTest: async ({ status }) => status === 200,
});
NetInfo.addEventListener(({ isConnected }) => {
  // Null means not known yet, which must not disable anything.
  online = isConnected !== false;
  for (const listener of listeners) listener();
});

export function isOnline(): boolean {
  return online;
}

export function onConnectionChange(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

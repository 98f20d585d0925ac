import { useSyncExternalStore } from 'react';
import { isOnline, onConnectionChange } from './connection';

export function useOnline(): boolean {
  return useSyncExternalStore(onConnectionChange, isOnline);
}

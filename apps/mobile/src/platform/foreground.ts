import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

export function isInForeground(): boolean {
  return AppState.currentState !== 'background';
}

export function onForegroundChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', () => listener());
  return () => subscription.remove();
}

export function useInForeground(): boolean {
  return useSyncExternalStore(onForegroundChange, isInForeground);
}

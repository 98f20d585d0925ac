import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';

// One copy for the app. On the web, `useColorScheme` keeps one in each component, and a switch
// while a screen is being drawn leaves some of it light and some dark.
let isDark = Appearance.getColorScheme() === 'dark';
const listeners = new Set<() => void>();

Appearance.addChangeListener(({ colorScheme }) => {
  isDark = colorScheme === 'dark';
  for (const listener of listeners) listener();
});

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useIsDark(): boolean {
  return useSyncExternalStore(subscribe, () => isDark);
}

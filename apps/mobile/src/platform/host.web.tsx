import { useEffect } from 'react';
import { enableScreens } from 'react-native-screens';
import type { HostProps } from './host';

export function prepareHost(): void {
  // Otherwise the tabs that are out of sight stay within reach of the keyboard.
  enableScreens();
}

export function Host({ language }: HostProps): null {
  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);
  return null;
}

/** The usual cause is a script that failed to load, or that a new release has replaced. */
export function recoverHost(): void {
  location.reload();
}

import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';

// What the app asks of whatever it runs in: the phone's system here, the page in the web twin.

export function prepareHost(): void {
  SplashScreen.preventAutoHideAsync();
}

export interface HostProps {
  language: string;
  /** Whether the person signed in works at the workshop, and so needs its screens offline. */
  workshop: boolean;
  /** A newer release has been fetched, and `reloadHost` would start it. */
  onNewRelease: () => void;
}

/** Rendered once the app has something to show. */
export function Host(_props: HostProps): ReactElement | null {
  useEffect(() => SplashScreen.hide(), []);
  return <StatusBar style="auto" />;
}

/** Fetches the app's code again. A phone holds all of it, and is updated by its store. */
export function reloadHost(): void {}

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
}

/** Rendered once the app has something to show. */
export function Host(_props: HostProps): ReactElement | null {
  useEffect(() => SplashScreen.hide(), []);
  return <StatusBar style="auto" />;
}

/** Called before drawing again after a crash. A phone holds all its code, so nothing is needed. */
export function recoverHost(): void {}

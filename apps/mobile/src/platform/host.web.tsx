import { HOUR } from '@kickstand/domain';
import { useEffect } from 'react';
import { enableScreens } from 'react-native-screens';
import type { HostProps } from './host';

// Browsers offer service workers only on HTTPS and localhost.
const workers: ServiceWorkerContainer | undefined = navigator.serviceWorker;
/** Lets the first screen have the network to itself. */
const QUIET_AFTER = 1_000;
const ignore = (): void => undefined;

export function prepareHost(): void {
  // Otherwise the tabs that are out of sight stay within reach of the keyboard.
  enableScreens();
  setTimeout(() => workers?.register('/sw.js').catch(ignore), QUIET_AFTER);
  // A counter's screen is never reloaded, which is when a browser would look for a new release.
  setInterval(() => workers?.ready.then((worker) => worker.update()).catch(ignore), HOUR);
}

export function Host({ language, workshop, onNewRelease }: HostProps): null {
  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);

  useEffect(() => {
    if (workshop) workers?.ready.then(({ active }) => active?.postMessage('workshop'));
  }, [workshop]);

  useEffect(() => {
    let controlled = Boolean(workers?.controller);
    const onChange = (): void => {
      if (controlled) onNewRelease();
      controlled = true;
    };
    workers?.addEventListener('controllerchange', onChange);
    return () => workers?.removeEventListener('controllerchange', onChange);
  }, [onNewRelease]);

  return null;
}

export function reloadHost(): void {
  location.reload();
}

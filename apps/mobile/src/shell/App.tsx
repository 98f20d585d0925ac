import type { ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { restoreClock } from '../data/core/clock';
import { DataProvider } from '../data/core/DataProvider';
import { currentUser } from '../data/core/session';
import { restoreSession } from '../data/core/sign-in';
import { restoreLanguage } from '../i18n/language';
import { prepareHost } from '../platform/host';
import { Overlays } from '../ui/Overlays';
import { ErrorBoundary } from './ErrorBoundary';
import { Navigator } from './Navigator';
import { planFor } from './plan';
import { preload, useLoaded } from './use-loaded';

prepareHost();

/** Whatever cannot be read back starts afresh, so damaged storage never keeps the app shut. */
async function restore(): Promise<void> {
  await Promise.allSettled([restoreLanguage(), restoreClock().finally(restoreSession)]);
  // The home screen's code travels while the shell is being drawn.
  const home = planFor(currentUser()?.role ?? 'signedOut').tabs[0];
  if (home) preload(home.load).catch(() => undefined);
}

export function App(): ReactElement | null {
  if (!useLoaded(restore)) return null;
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ErrorBoundary>
        <DataProvider>
          <Navigator />
        </DataProvider>
        <Overlays />
      </ErrorBoundary>
    </SafeAreaProvider>
  );
}

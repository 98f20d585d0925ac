import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { restoreClock } from '../data/core/clock';
import { DataProvider } from '../data/core/DataProvider';
import { atWorkshopAtom, currentUser } from '../data/core/session';
import { restoreSession } from '../data/core/sign-in';
import { i18n } from '../i18n/i18n';
import { restoreLanguage, useLanguage } from '../i18n/language';
import { Host, prepareHost, reloadHost } from '../platform/host';
import { toast } from '../platform/toast';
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

function offerReload(): void {
  toast.info(i18n.t('newRelease'), { label: i18n.t('reload'), run: reloadHost });
}

export function App(): ReactElement | null {
  const language = useLanguage();
  const workshop = useAtomValue(atWorkshopAtom);
  if (!useLoaded(restore)) return null;
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ErrorBoundary>
        <DataProvider>
          <Navigator />
        </DataProvider>
      </ErrorBoundary>
      {/* Outside the boundary: after a crash the splash must still lift, and a fix be offered. */}
      <Host language={language} workshop={workshop} onNewRelease={offerReload} />
      <Overlays />
    </SafeAreaProvider>
  );
}

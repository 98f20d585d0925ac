import type { Locale } from '@kickstand/domain';
import { focusManager, onlineManager, useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useAtomValue } from 'jotai';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useLanguage } from '../../i18n/language';
import { isOnline, onConnectionChange } from '../../platform/connection';
import { isInForeground, onForegroundChange, useInForeground } from '../../platform/foreground';
import { onChangeElsewhere } from '../../platform/instances';
import { useOnline } from '../../platform/network';
import { api, refreshUser } from './api';
import { createQueryClient, persistenceFor, scopeOf } from './cache';
import { currentUser, userAtom } from './session';
import { checkExpiry, readSavedSession, revokeLeftSession, SESSION_KEY, setUser } from './sign-in';

onlineManager.setEventListener((setOnline) => {
  setOnline(isOnline());
  return onConnectionChange(() => setOnline(isOnline()));
});
focusManager.setEventListener((setFocused) =>
  onForegroundChange(() => setFocused(isInForeground())),
);

/** Push and mail are worded on the server, in the account's language. */
async function keepLocaleInStep(locale: Locale): Promise<void> {
  const user = currentUser();
  if (user && user.locale !== locale) await setUser(await api.updateMe({ body: { locale } }));
}

async function catchUp(online: boolean, language: Locale): Promise<void> {
  await checkExpiry();
  if (!online) return;
  await revokeLeftSession();
  await refreshUser();
  await keepLocaleInStep(language);
}

/** The saved copy takes a moment to read; drawing skeletons first would take longer. */
function OnceRestored({ children }: { children: ReactNode }): ReactNode {
  return useIsRestoring() ? null : children;
}

function AccountCache({ children }: { children: ReactNode }): ReactElement {
  const [client] = useState(createQueryClient);
  const [persistence] = useState(() => persistenceFor(currentUser()));
  const online = useOnline();
  const inForeground = useInForeground();
  const language = useLanguage();
  useEffect(() => {
    // Whatever fails is tried again when the app next returns or reconnects.
    if (inForeground) catchUp(online, language).catch(() => undefined);
  }, [online, inForeground, language]);
  useEffect(() => onChangeElsewhere(SESSION_KEY, readSavedSession), []);
  return (
    <PersistQueryClientProvider client={client} persistOptions={persistence}>
      <OnceRestored>{children}</OnceRestored>
    </PersistQueryClientProvider>
  );
}

/** Gives its children the account's cache, and starts them afresh when the account changes. */
export function DataProvider({ children }: { children: ReactNode }): ReactElement {
  return <AccountCache key={scopeOf(useAtomValue(userAtom))}>{children}</AccountCache>;
}

import * as Notifications from 'expo-notifications';
import { atom, useAtom } from 'jotai';
import { useEffect } from 'react';
import { Linking } from 'react-native';
import { useInForeground } from './foreground';

export interface NotificationPermission {
  /** Undefined while it is being read. `unsupported` is the web, which gets no push. */
  state: 'granted' | 'denied' | 'undetermined' | 'unsupported' | undefined;
  /** Shows the system's prompt. On Android, create the channel first. */
  request(): Promise<void>;
  openSettings(): Promise<void>;
}

const stateAtom = atom<NotificationPermission['state']>(undefined);

function stateOf(
  answer: Notifications.NotificationPermissionsStatus,
): NotificationPermission['state'] {
  // Provisional permission delivers quietly, yet reports `granted: false`.
  const quietly = answer.ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL;
  if (answer.granted || quietly) return 'granted';
  return answer.canAskAgain ? 'undetermined' : 'denied';
}

/** One state for every screen, read again when the person comes back from Settings. */
export function useNotificationPermission(): NotificationPermission {
  const [state, setState] = useAtom(stateAtom);
  const inForeground = useInForeground();
  useEffect(() => {
    if (inForeground) Notifications.getPermissionsAsync().then(stateOf).then(setState);
  }, [inForeground, setState]);
  return {
    state,
    request: async () => setState(stateOf(await Notifications.requestPermissionsAsync())),
    openSettings: () => Linking.openSettings(),
  };
}

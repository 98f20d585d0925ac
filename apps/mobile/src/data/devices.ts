import { useCallback, useEffect, useRef, useState } from 'react';
import { i18n } from '../i18n/i18n';
import {
  type NotificationPermission,
  useNotificationPermission,
} from '../platform/notification-permission';
import { type PushDevice, push } from '../platform/push';
import { api } from './core/api';
import { openDraft } from './core/drafts';
import { throwUnlessGone } from './core/failure';

const RETRY_PAUSE = 60_000;

/** A count of attempts, which rises a while after each reported failure. */
function useRetry(): [attempt: number, retry: () => void] {
  const [attempt, setAttempt] = useState(0);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);
  const retry = useCallback(() => {
    clearTimeout(timer.current);
    timer.current = setTimeout(() => setAttempt((count) => count + 1), RETRY_PAUSE);
  }, []);
  return [attempt, retry];
}

function createChannel(): Promise<void> {
  return push.createChannel(i18n.t('notices:channel')).catch(() => undefined);
}

interface PushPermission extends Pick<NotificationPermission, 'state'> {
  /** How to turn notifications on: the system's prompt while it will still show, then Settings. */
  remedy?: { kind: 'allow' | 'openSettings'; run(): Promise<void> };
}

export function usePushPermission(): PushPermission {
  const { state, request, openSettings } = useNotificationPermission();
  if (state === 'undetermined')
    return { state, remedy: { kind: 'allow', run: () => createChannel().then(request) } };
  if (state === 'denied') return { state, remedy: { kind: 'openSettings', run: openSettings } };
  return { state };
}

/** For the screen that confirms a booking, the moment when the reason to say yes is plain. */
export function useAskForPush(): void {
  const { remedy } = usePushPermission();
  const asked = useRef(false);
  useEffect(() => {
    if (remedy?.kind !== 'allow' || asked.current) return;
    asked.current = true;
    void remedy.run();
  }, [remedy]);
}

/** This device as push knows it. The token may take long to come, and nothing waits for it. */
function usePushDevice(): PushDevice | undefined {
  const allowed = useNotificationPermission().state === 'granted';
  const [device, setDevice] = useState<PushDevice>();
  const [attempt, retry] = useRetry();
  // biome-ignore lint/correctness/useExhaustiveDependencies: a new attempt starts it afresh
  useEffect(() => {
    if (!allowed) return;
    const watching = createChannel().then(() => push.watchToken(setDevice, retry));
    return () => void watching.then((stop) => stop());
  }, [allowed, attempt, retry]);
  return allowed ? device : undefined;
}

/** Its id outlives a restart, since that is when a permission turns out to have been taken away. */
async function replaceRegistration(device: PushDevice | undefined): Promise<void> {
  const saved = openDraft<string>('device');
  const id = device && (await api.registerDevice({ body: device })).id;
  const previousId = saved.read();
  if (previousId && previousId !== id) {
    await api.removeDevice({ params: { id: previousId } }).catch(throwUnlessGone);
  }
  saved.write(id);
}

/**
 * Keeps the server's record of this device true: its token changes, and so may the permission.
 * A device that stayed on record without it would get pushes that nobody sees, in place of mail.
 */
export function useDeviceRegistration(): void {
  const { state } = useNotificationPermission();
  const isRefused = state === 'denied' || state === 'undetermined';
  const { platform, pushToken } = usePushDevice() ?? {};
  const [attempt, retry] = useRetry();

  // biome-ignore lint/correctness/useExhaustiveDependencies: a new attempt starts it afresh
  useEffect(() => {
    const device = platform && pushToken ? { platform, pushToken } : undefined;
    if (device || isRefused) replaceRegistration(device).catch(retry);
  }, [platform, pushToken, isRefused, attempt, retry]);
}

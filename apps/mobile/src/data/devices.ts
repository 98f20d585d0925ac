import { useCallback, useEffect, useRef, useState } from 'react';
import { i18n } from '../i18n/i18n';
import { useNotificationPermission } from '../platform/notification-permission';
import { type PushDevice, push } from '../platform/push';
import { api } from './core/api';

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

/** Shows the system's prompt. Undefined unless the person has yet to answer it. */
function usePushPrompt(): (() => Promise<void>) | undefined {
  const { state, request } = useNotificationPermission();
  return state === 'undetermined' ? () => createChannel().then(request) : undefined;
}

/** For the screen that confirms a booking, the moment when the reason to say yes is plain. */
export function useAskForPush(): void {
  const prompt = usePushPrompt();
  const asked = useRef(false);
  useEffect(() => {
    if (!prompt || asked.current) return;
    asked.current = true;
    void prompt();
  }, [prompt]);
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

/** Keeps the server's record of this device true: its token changes, and so may the permission. */
export function useDeviceRegistration(): void {
  const { platform, pushToken } = usePushDevice() ?? {};
  const registeredId = useRef<string | undefined>(undefined);
  const [attempt, retry] = useRetry();
  // biome-ignore lint/correctness/useExhaustiveDependencies: a new attempt starts it afresh
  useEffect(() => {
    async function register(): Promise<void> {
      const body = platform && pushToken && { platform, pushToken };
      const id = body ? (await api.registerDevice({ body })).id : undefined;
      const previousId = registeredId.current;
      registeredId.current = id;
      if (previousId && previousId !== id) await api.removeDevice({ params: { id: previousId } });
    }
    register().catch(retry);
  }, [platform, pushToken, attempt, retry]);
}

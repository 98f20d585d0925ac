import { useEffect } from 'react';
import { refreshUser } from '../../data/core/api';
import { followEvents } from '../../data/event-stream';
import { POLL_MS, useRefresh } from '../../data/refresh';
import { useInForeground } from '../../platform/foreground';
import { useOnline } from '../../platform/network';
import { toast } from '../../platform/toast';

/**
 * Keeps the open screens true while the app is in front: by the stream, or by polling while there
 * is none. The local push stand-in arrives here too.
 */
export default function LiveUpdates(): null {
  const refresh = useRefresh();
  const inForeground = useInForeground();
  const online = useOnline();
  useEffect(() => {
    if (!inForeground || !online) return;
    let poll: ReturnType<typeof setInterval> | undefined = setInterval(refresh, POLL_MS);
    const stopFollowing = followEvents({
      onOpen() {
        clearInterval(poll);
        poll = undefined;
        refresh();
      },
      onEvent(event) {
        if (event.type === 'push') toast.info(`${event.title}: ${event.body}`);
        refresh();
      },
      onEnd() {
        poll ??= setInterval(refresh, POLL_MS);
        // The server ends a stream when a role or unit changes.
        refreshUser().catch(() => undefined);
      },
    });
    return () => {
      stopFollowing();
      clearInterval(poll);
    };
  }, [inForeground, online, refresh]);
  return null;
}

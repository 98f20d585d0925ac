import { useEffect } from 'react';
import { refreshUser } from '../../data/core/api';
import { followEvents } from '../../data/event-stream';
import { useRefresh } from '../../data/refresh';
import { useInForeground } from '../../platform/foreground';
import { useOnline } from '../../platform/network';
import { toast } from '../../platform/toast';

/** Keeps the open screens true while the app is in front. The local push stand-in arrives here too. */
export default function LiveUpdates(): null {
  const refresh = useRefresh();
  const inForeground = useInForeground();
  const online = useOnline();
  useEffect(() => {
    if (!inForeground || !online) return;
    return followEvents({
      onOpen: refresh,
      onEvent(event) {
        if (event.type === 'push') toast.info(`${event.title}: ${event.body}`);
        refresh();
      },
      // The server ends a stream when a role or unit changes.
      onEnd: () => void refreshUser().catch(() => undefined),
    });
  }, [inForeground, online, refresh]);
  return null;
}

import { useEffect } from 'react';
import { useDeviceRegistration } from '../../data/devices';
import { useRefresh } from '../../data/refresh';
import { useGo } from '../../navigation/use-go';
import { push } from '../../platform/push';

/** Registers the phone, refreshes when a push arrives, and opens what a tapped push is about. */
export default function PushUpdates(): null {
  const refresh = useRefresh();
  const go = useGo();
  useDeviceRegistration();
  useEffect(
    () =>
      push.listen({
        onReceive: refresh,
        onTap({ bookingId, motorcycleId }) {
          if (typeof bookingId === 'string') go.to('Booking', { id: bookingId });
          else if (typeof motorcycleId === 'string') go.to('Motorcycle', { id: motorcycleId });
        },
      }),
    [go, refresh],
  );
  return null;
}

import type { BodyOf } from '@kickstand/contract';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

/** The server addresses its messages to this channel. */
const ANDROID_CHANNEL = 'service-updates';

export type PushDevice = BodyOf<'registerDevice'>;

export interface PushListener {
  /** A push arrived while the app was open. */
  onReceive(): void;
  /** A push was tapped, perhaps to start the app. */
  onTap(data: Record<string, unknown>): void;
}

export interface PushAdapter {
  /** Android needs this before it will prompt for permission or give out a token. */
  createChannel(name: string): Promise<void>;
  /** Reports this device's token, and each one that replaces it. Returns how to stop. */
  watchToken(onDevice: (device: PushDevice) => void, onFailure: () => void): () => void;
  listen(listener: PushListener): () => void;
}

export const push: PushAdapter = {
  async createChannel(name) {
    if (Platform.OS !== 'android') return;
    const importance = Notifications.AndroidImportance.HIGH;
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL, { name, importance });
  },

  watchToken(onDevice, onFailure) {
    const platform = Platform.OS === 'ios' ? 'ios' : 'android';
    // Given no native token this asks for one, which from inside the listener would fire it again.
    const report = (devicePushToken?: Notifications.DevicePushToken): void =>
      void Notifications.getExpoPushTokenAsync({ devicePushToken }).then(
        ({ data }) => onDevice({ platform, pushToken: data }),
        onFailure,
      );
    try {
      const subscription = Notifications.addPushTokenListener(report);
      report();
      return () => subscription.remove();
    } catch {
      // Expo Go on Android has no push, and says so by throwing.
      return () => undefined;
    }
  },

  listen({ onReceive, onTap }) {
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        // Without a sound Android shows no banner either.
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    const open = (response: Notifications.NotificationResponse | null): void => {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      onTap(response.notification.request.content.data ?? {});
    };
    const subscriptions = [
      Notifications.addNotificationReceivedListener(() => onReceive()),
      Notifications.addNotificationResponseReceivedListener(open),
    ];
    open(Notifications.getLastNotificationResponse());
    return () => {
      for (const subscription of subscriptions) subscription.remove();
    };
  },
};

// Stand-ins for the native modules that Jest has no phone for.

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('@react-native-community/netinfo', () => {
  const listeners: ((state: object) => void)[] = [];
  return {
    configure: () => undefined,
    addEventListener: (listener: (state: object) => void) => listeners.push(listener),
    emit(state: object) {
      for (const listener of listeners) listener(state);
    },
  };
});

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-secure-store', () => {
  const keychain = new Map<string, string>();
  return {
    getItemAsync: async (key: string) => keychain.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => void keychain.set(key, value),
    deleteItemAsync: async (key: string) => void keychain.delete(key),
  };
});

jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));

jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [{ languageTag: 'en-US', currencyCode: 'USD' }]),
  getCalendars: () => [{ timeZone: 'UTC' }],
}));

jest.mock('expo-notifications', () => {
  const subscribe = (): object => ({ remove: () => undefined });
  const granted = async (): Promise<object> => ({ granted: true, canAskAgain: true });
  return {
    AndroidImportance: { DEFAULT: 5, HIGH: 6, MAX: 7 },
    IosAuthorizationStatus: { PROVISIONAL: 3 },
    getPermissionsAsync: jest.fn(granted),
    requestPermissionsAsync: jest.fn(granted),
    getExpoPushTokenAsync: jest.fn(async () => ({ data: 'ExponentPushToken[test]' })),
    setNotificationChannelAsync: jest.fn(async () => null),
    setNotificationHandler: jest.fn(),
    getLastNotificationResponse: jest.fn(() => null),
    useLastNotificationResponse: jest.fn(() => null),
    clearLastNotificationResponse: jest.fn(),
    dismissAllNotificationsAsync: jest.fn(async () => undefined),
    addPushTokenListener: jest.fn(subscribe),
    addNotificationReceivedListener: jest.fn(subscribe),
    addNotificationResponseReceivedListener: jest.fn(subscribe),
  };
});

// Tests answer through the axios adapter, so the event stream finds no server.
jest.mock('expo/fetch', () => ({ fetch: () => Promise.reject(new Error('No stream')) }));

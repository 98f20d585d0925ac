import type { ExpoConfig } from 'expo/config';
import { version } from '../../package.json';

// A chain publishes under its own accounts, so what names them comes from the environment.
const { APP_ID = 'app.kickstand.mobile', EAS_PROJECT_ID, GOOGLE_SERVICES_JSON } = process.env;

if (process.env.EAS_BUILD && !process.env.EXPO_PUBLIC_API_URL?.startsWith('https://')) {
  throw new Error('Set EXPO_PUBLIC_API_URL to the https:// address of your Kickstand server.');
}

const GROUND = { light: '#F3F3F1', dark: '#121315' };
const ACCENT = '#B4430E';

/** Apple can miss the manifests of dependencies, so their reasons are repeated here. */
const REQUIRED_REASONS = {
  UserDefaults: ['CA92.1'],
  FileTimestamp: ['0A2A.1', '3B52.1', 'C617.1'],
  DiskSpace: ['85F4.1', 'E174.1'],
  SystemBootTime: ['35F9.1'],
};

/** All of it is linked to the account, serves the app's own function, and tracks nobody. */
const COLLECTED = [
  'Name',
  'EmailAddress',
  'PhoneNumber',
  'UserID',
  'DeviceID',
  'PurchaseHistory',
  'OtherUserContent',
];

const config: ExpoConfig = {
  name: 'Kickstand',
  slug: 'kickstand',
  scheme: 'kickstand',
  version,
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: Object.entries(REQUIRED_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
      NSPrivacyCollectedDataTypes: COLLECTED.map((kind) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${kind}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
    },
  },
  android: {
    package: APP_ID,
    googleServicesFile: GOOGLE_SERVICES_JSON,
    // The saved cache holds personal data, which must not outlive a sign-out in a cloud backup.
    allowBackup: false,
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
    ].map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: GROUND.dark,
    },
  },
  plugins: [
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-localization', { supportedLocales: ['en', 'pt-BR'] }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 128,
        backgroundColor: GROUND.light,
        dark: { image: './assets/splash-dark.png', backgroundColor: GROUND.dark },
      },
    ],
  ],
  extra: { eas: { projectId: EAS_PROJECT_ID } },
};

export default config;

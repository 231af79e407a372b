import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'com.fivefinch.app';
// Expo evaluates this file without the app's bundler, so a test compares these with the theme.
const LIGHT_PAGE_COLOR = '#FFFFFF';
const DARK_PAGE_COLOR = '#0C0E0D';
const ICON_BACKGROUND_COLOR = '#047857';

/** Release builds refuse cleartext HTTP, so any other address would ship unable to download. */
function assertReleasePackUrl(packUrl = ''): void {
  if (!URL.canParse(packUrl) || new URL(packUrl).protocol !== 'https:') {
    throw new Error(
      `A release build requires an https:// URL in EXPO_PUBLIC_PACK_URL, received "${packUrl}"`,
    );
  }
}

const config: ExpoConfig = {
  name: 'Fivefinch',
  slug: 'fivefinch',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon-monochrome.png',
      backgroundColor: ICON_BACKGROUND_COLOR,
    },
    allowBackup: false,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    [
      'expo-audio',
      {
        microphonePermission:
          'Fivefinch records a practice attempt so that you can play it back. Recordings stay on this device.',
        enableBackgroundPlayback: false,
        enableBackgroundRecording: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 160,
        backgroundColor: LIGHT_PAGE_COLOR,
        dark: { image: './assets/images/splash-icon.png', backgroundColor: DARK_PAGE_COLOR },
      },
    ],
    './plugins/with-backup-exclusion',
  ],
};

// A function, because Expo CLI loads this module once and sets NODE_ENV only before it bundles.
export default function getConfig(): ExpoConfig {
  if (process.env.NODE_ENV === 'production') assertReleasePackUrl(process.env.EXPO_PUBLIC_PACK_URL);
  return config;
}

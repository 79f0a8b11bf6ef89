// Lets this file import TypeScript.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { themes } from './src/theme/themes';

const APPLICATION_ID = 'com.sauda.app';
const BRAND_BACKGROUND = themes.dark.colors.screenBackground;

function readApiUrl(): string {
  const apiUrl = process.env.SAUDA_API_URL ?? '';
  if (!URL.canParse(apiUrl) || new URL(apiUrl).protocol !== 'https:') {
    throw new Error(
      `SAUDA_API_URL must be the server's https:// address, but is "${apiUrl}". ` +
        'For development, use `npm run dev`.',
    );
  }
  return apiUrl.replace(/\/+$/, '');
}

function readBuildNumber(): number {
  const text = process.env.SAUDA_BUILD_NUMBER ?? '1';
  if (!/^[1-9]\d*$/.test(text)) {
    throw new Error(`SAUDA_BUILD_NUMBER must be a positive integer, but is "${text}"`);
  }
  return Number(text);
}

const buildNumber = readBuildNumber();

const config: ExpoConfig = {
  name: 'Sauda',
  slug: 'sauda',
  version,
  platforms: ['android', 'ios'],
  // The app locks portrait itself, and turns only for the full-screen chart.
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  backgroundColor: BRAND_BACKGROUND,
  icon: './assets/icon.png',
  extra: { apiUrl: readApiUrl(), bugsnagApiKey: process.env.BUGSNAG_API_KEY },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(buildNumber),
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false } },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: buildNumber,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_BACKGROUND,
    },
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      // Declared by the biometric library behind expo-secure-store, whose prompts are not used.
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      // Declared by NetInfo, which checks for it and otherwise omits only the Wi-Fi details.
      'android.permission.ACCESS_WIFI_STATE',
      // Declared by expo-haptics. The order haptic is view feedback, which needs no permission.
      'android.permission.VIBRATE',
    ],
  },
  plugins: [
    './plugins/withHiddenRecents',
    './plugins/withoutImageCodecs',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-screen-orientation', { initialOrientation: 'PORTRAIT_UP' }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_BACKGROUND },
    ],
    [
      'expo-build-properties',
      {
        android: {
          buildArchs: ['armeabi-v7a', 'arm64-v8a'],
          enableMinifyInReleaseBuilds: true,
          enableShrinkResourcesInReleaseBuilds: true,
          usesCleartextTraffic: false,
          manifestQueries: { intent: [{ action: 'VIEW', data: { scheme: 'upi' } }] },
        },
      },
    ],
  ],
};

export default config;

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_ID = process.env.APP_ID || 'app.miningdailylog';
const BUILD_NUMBER = Number(process.env.BUILD_NUMBER || 1);
const ICON_GROUND = '#3d2817';

const config: ExpoConfig = {
  name: 'Mining Daily Log',
  slug: 'mining-daily-log',
  version,
  icon: './assets/icon.png',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  newArchEnabled: true,
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription: "Logs are sent to your mine's own server, which may be on this network.",
    },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: ICON_GROUND },
    edgeToEdgeEnabled: true,
    // A restored outbox would send again what the old phone sent, without its media. Signing in brings the logs back.
    allowBackup: false,
    // Expo's template and libraries ask for these, and the app uses none.
    blockedPermissions: ['READ_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW', 'VIBRATE'].map(
      (name) => `android.permission.${name}`,
    ),
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: ICON_GROUND }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'The camera takes photos and videos of issues for the shift log.',
        microphonePermission: 'The microphone records audio clips and the sound of videos for the shift log.',
        photosPermission: 'Photos that you choose are attached to an issue in the shift log.',
      },
    ],
    'expo-av',
    // Its backup rules also keep the logs and media out of Android's phone-to-phone transfer.
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-background-task',
    ['./plugins/withStorageSize', { megabytes: 1024 }],
    './plugins/withOldCameraPermission',
    './plugins/withOwnBackupSetting',
  ],
};

export default config;

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { googleServices } from './plugins/googleServices';

const APP_ID = process.env.APP_ID ?? 'com.example.mealplanner';
const BUILD_NUMBER = process.env.BUILD_NUMBER ?? '1';
if (!/^[1-9]\d*$/.test(BUILD_NUMBER)) throw new Error(`BUILD_NUMBER must be a whole number. It is "${BUILD_NUMBER}".`);

// From src/theme/tokens.ts.
const SPRUCE = '#28502E';
const PAGE = { light: '#EFF6E0', dark: '#011627' };

const crashReportPlugins: ExpoConfig['plugins'] = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
];

const config: ExpoConfig = {
  name: 'Meal Planner',
  slug: 'meal-planner',
  version,
  scheme: 'mealplanner',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, buildNumber: BUILD_NUMBER, googleServicesFile: googleServices?.ios },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    googleServicesFile: googleServices?.android,
    // A backup would copy health data to Google. The server holds the member's rows.
    allowBackup: false,
    adaptiveIcon: {
      backgroundColor: SPRUCE,
      foregroundImage: './assets/adaptive.png',
      monochromeImage: './assets/monochrome.png',
    },
    permissions: ['READ_STEPS', 'READ_HEART_RATE', 'READ_ACTIVE_CALORIES_BURNED'].map(
      (name) => `android.permission.health.${name}`,
    ),
    // Libraries ask for these. The system's pickers need none of them, and no sign-in uses a fingerprint.
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    './plugins/withoutPush.ts',
    'expo-router',
    'expo-localization',
    'expo-background-task',
    // Its backup rules also keep our database out of a phone-to-phone transfer, which `allowBackup` doesn't stop.
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        backgroundColor: PAGE.light,
        image: './assets/splash.png',
        imageWidth: 160,
        dark: { backgroundColor: PAGE.dark, image: './assets/splash-dark.png' },
      },
    ],
    ['expo-notifications', { icon: './assets/notification.png', color: SPRUCE }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Meal Planner opens your photos only when you choose one to send.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    // Health Connect needs Android 8, and Firebase's pods need static frameworks.
    ['expo-build-properties', { android: { minSdkVersion: 26 }, ios: { useFrameworks: googleServices && 'static' } }],
    'react-native-health-connect',
    './plugins/withHealthRationale.ts',
    [
      '@kingstinct/react-native-healthkit',
      {
        NSHealthShareUsageDescription:
          'Meal Planner shows your steps, calories burned and heart rate beside your meals, and saves them in your account.',
        NSHealthUpdateUsageDescription: false,
        background: false,
      },
    ],
    ...(googleServices ? crashReportPlugins : []),
    './plugins/withQuietFirebase.ts',
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { googleServices } from './plugins/googleServices';

const APP_ID = process.env.APP_ID ?? 'com.example.mealplanner';
const SPRUCE = '#28502E';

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
  ios: { bundleIdentifier: APP_ID, googleServicesFile: googleServices?.ios },
  android: {
    package: APP_ID,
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
    // Libraries ask for these. The system's pickers need none of them.
    blockedPermissions: ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW'].map(
      (name) => `android.permission.${name}`,
    ),
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    'expo-router',
    'expo-localization',
    'expo-background-task',
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-splash-screen', { backgroundColor: SPRUCE, image: './assets/splash.png', imageWidth: 200 }],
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
          'Meal Planner shows your steps, calories burned and heart rate beside your meals.',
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

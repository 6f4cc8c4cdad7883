// What can be proved of the phone apps without Xcode or the Android SDK. It works in a scratch copy.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, statSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { EXPO_CLI, EXPO_ENV } from './expoCli';

const PROJECT_FILES = ['package.json', 'app.config.ts', 'react-native.config.js', 'plugins', 'assets'];
const AUTOLINKING = require.resolve('expo/bin/autolinking');
const PLATFORMS = ['ios', 'android'] as const;

function run(cwd: string, ...args: string[]): string {
  const env = { ...EXPO_ENV, CI: '1', GOOGLE_SERVICES_JSON: undefined, GOOGLE_SERVICES_PLIST: undefined };
  return execFileSync(process.execPath, args, { cwd, env, encoding: 'utf8', maxBuffer: 2 ** 26 });
}

function checkBundles(): void {
  const output = 'dist/native';
  // Hermes's compiler ships for x86 Linux only.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  run(
    '.',
    EXPO_CLI,
    'export',
    ...PLATFORMS.flatMap((name) => ['--platform', name]),
    '--output-dir',
    output,
    ...bytecode,
  );
  for (const platform of PLATFORMS) {
    const folder = path.join(output, '_expo/static/js', platform);
    const [bundle] = readdirSync(folder);
    console.log(`${platform} bundle: ${(statSync(path.join(folder, bundle)).size / 1e6).toFixed(1)} MB`);
  }
  rmSync(output, { recursive: true });
}

function checkLinking(copy: string, withFirebase: boolean): void {
  for (const platform of PLATFORMS) {
    const linked = Object.keys(
      JSON.parse(run(copy, AUTOLINKING, 'react-native-config', '--platform', platform, '--json')).dependencies,
    );
    const health = platform === 'ios' ? '@kingstinct/react-native-healthkit' : 'react-native-health-connect';
    for (const name of [health, '@react-native-async-storage/async-storage'])
      assert.ok(linked.includes(name), `${name} is linked`);
    assert.equal(linked.includes('@react-native-firebase/crashlytics'), withFirebase);
  }
  assert.match(run(copy, AUTOLINKING, 'resolve', '--platform', 'android', '--json'), /"expo-secure-store"/);
}

function checkAndroid(read: (file: string) => string): void {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  const asked = [
    ...manifest.matchAll(/<uses-permission android:name="android\.permission\.([^"]+)"(?![^>]*"remove")/g),
  ];
  assert.deepEqual(asked.map(([, name]) => name).sort(), [
    'INTERNET',
    'VIBRATE',
    'health.READ_ACTIVE_CALORIES_BURNED',
    'health.READ_HEART_RATE',
    'health.READ_STEPS',
  ]);
  for (const name of ['CAMERA', 'RECORD_AUDIO'])
    assert.match(manifest, new RegExp(`permission.${name}" tools:node="remove"`));
  for (const name of ['sessions', 'messaging_auto_init'])
    assert.match(manifest, new RegExp(`firebase_${name}_enabled" android:value="false"`));
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /ACTION_SHOW_PERMISSIONS_RATIONALE/);
  assert.match(
    read('android/app/src/main/java/com/example/mealplanner/MainActivity.kt'),
    /mealplanner:\/\/health-privacy/,
  );
  assert.match(read('android/gradle.properties'), /android.minSdkVersion=26/);
  assert.match(read('android/app/build.gradle'), /com.google.firebase.crashlytics/);
}

function checkIos(read: (file: string) => string): void {
  const plist = read('ios/MealPlanner/Info.plist');
  assert.match(plist, /NSHealthShareUsageDescription<\/key>\s*<string>Meal Planner shows/);
  assert.match(plist, /NSPhotoLibraryUsageDescription<\/key>\s*<string>Meal Planner opens/);
  assert.doesNotMatch(plist, /NS(Camera|Microphone|FaceID|HealthUpdate)UsageDescription/);
  assert.match(plist, /FirebaseSessionsEnabled<\/key>\s*<false\/>/);
  assert.match(plist, /BGTaskSchedulerPermittedIdentifiers/);
  const entitlements = read('ios/MealPlanner/MealPlanner.entitlements');
  assert.match(entitlements, /com.apple.developer.healthkit<\/key>\s*<true\/>/);
  assert.doesNotMatch(entitlements, /background-delivery/);
  assert.match(read('ios/Podfile.properties.json'), /"ios.useFrameworks": "static"/);
}

function checkPrebuild(copy: string): void {
  for (const file of PROJECT_FILES) cpSync(file, path.join(copy, file), { recursive: true });
  symlinkSync(path.resolve('node_modules'), path.join(copy, 'node_modules'), 'junction');
  const prebuild = (): string => run(copy, EXPO_CLI, 'prebuild', '--no-install', '--clean');
  prebuild();
  checkLinking(copy, false);

  writeFileSync(path.join(copy, 'google-services.json'), '{}');
  writeFileSync(path.join(copy, 'GoogleService-Info.plist'), '<plist version="1.0"><dict/></plist>');
  prebuild();
  checkLinking(copy, true);
  const read = (file: string): string => readFileSync(path.join(copy, file), 'utf8');
  checkAndroid(read);
  checkIos(read);
  console.log('Prebuild gives the expected permissions, entitlements and Firebase switches.');
}

const scratch = mkdtempSync(path.join(tmpdir(), 'prebuild-'));
try {
  checkPrebuild(scratch);
} finally {
  rmSync(scratch, { recursive: true });
}
checkBundles();

import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig, XML } from 'expo/config-plugins';

const { Manifest } = AndroidConfig;

const textOf = (...parts: string[]): string => readFileSync(path.join(...parts), 'utf8');

/** Libraries add their own permissions when Gradle merges manifests, which is why some must be removed by name. */
export async function checkAndroidProject(root: string, appId: string): Promise<void> {
  const main = path.join(root, 'android/app/src/main');
  const manifest = await Manifest.readAndroidManifestAsync(path.join(main, 'AndroidManifest.xml'));
  const permissions = (removed: boolean): string[] =>
    (manifest.manifest['uses-permission'] ?? [])
      .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();
  assert.deepEqual(permissions(false), [
    'INTERNET',
    'VIBRATE',
    'health.READ_ACTIVE_CALORIES_BURNED',
    'health.READ_HEART_RATE',
    'health.READ_STEPS',
  ]);
  for (const name of ['CAMERA', 'RECORD_AUDIO', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE']) {
    assert.ok(permissions(true).includes(name), `${name} is not removed.`);
  }

  const application = Manifest.getMainApplicationOrThrow(manifest);
  assert.equal(application.$['android:allowBackup'], 'false');
  assert.ok(application.$['android:dataExtractionRules'], 'Nothing limits a phone-to-phone transfer.');
  for (const name of ['firebase_sessions_enabled', 'firebase_messaging_auto_init_enabled']) {
    assert.equal(Manifest.getMainApplicationMetaDataValue(manifest, name), 'false', `${name} is not off.`);
  }

  const activity = textOf(main, 'java', ...appId.split('.'), 'MainActivity.kt');
  for (const action of ['ACTION_SHOW_PERMISSIONS_RATIONALE', 'VIEW_PERMISSION_USAGE']) {
    assert.ok(XML.format(manifest).includes(action) && activity.includes(action), `${action} is not handled.`);
  }
  assert.match(activity, /fun onCreate\([^}]+asRationaleLink\(intent\)[^}]+super\.onCreate/);
  assert.ok(activity.includes('"mealplanner://health-privacy"') && existsSync('src/app/health-privacy.tsx'));

  assert.match(textOf(root, 'android/gradle.properties'), /^android\.minSdkVersion=26$/m);
  assert.match(textOf(root, 'android/app/build.gradle'), /com\.google\.firebase\.crashlytics/);
  assert.ok(existsSync(path.join(main, 'res/drawable-xxhdpi/notification_icon.png')));
}

const keysOf = (plist: string): string[] => [...plist.matchAll(/<key>(.+?)<\/key>/g)].map(([, key]) => key).sort();

export function checkIosProject(root: string, appId: string): void {
  const app = path.join(root, 'ios/MealPlanner');
  assert.deepEqual(keysOf(textOf(app, 'MealPlanner.entitlements')), ['com.apple.developer.healthkit']);

  const info = textOf(app, 'Info.plist');
  assert.deepEqual(
    keysOf(info).filter((key) => key.endsWith('UsageDescription')),
    // The local network is the development client's, for finding the bundler.
    ['NSHealthShareUsageDescription', 'NSLocalNetworkUsageDescription', 'NSPhotoLibraryUsageDescription'],
  );
  assert.match(info, /<key>FirebaseSessionsEnabled<\/key>\s*<false\/>/);
  assert.match(info, /<key>UIBackgroundModes<\/key>\s*<array>[^]*?<string>processing<\/string>/);
  assert.ok(info.includes('com.expo.modules.backgroundtask.processing') && !info.includes('remote-notification'));

  assert.match(textOf(app, 'AppDelegate.swift'), /FirebaseApp\.configure\(\)/);
  assert.match(textOf(root, 'ios/Podfile'), /\$RNFirebaseDisableSPM = true/);
  assert.equal(JSON.parse(textOf(root, 'ios/Podfile.properties.json'))['ios.useFrameworks'], 'static');
  assert.ok(textOf(root, 'ios/MealPlanner.xcodeproj/project.pbxproj').includes(appId));
}

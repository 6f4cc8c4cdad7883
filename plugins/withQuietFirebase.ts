import { AndroidConfig, withAndroidManifest, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

// Crashlytics brings Firebase Sessions, and expo-notifications brings Firebase Messaging. Both call home by default.
const ANDROID_SWITCHES = ['firebase_sessions_enabled', 'firebase_messaging_auto_init_enabled'];

/** Leaves crash reports as the only thing sent to Firebase. */
const withQuietFirebase: ConfigPlugin = (config) => {
  const android = withAndroidManifest(config, (manifest) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    for (const name of ANDROID_SWITCHES)
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, name, 'false');
    return manifest;
  });
  return withInfoPlist(android, (plist) => {
    plist.modResults.FirebaseSessionsEnabled = false;
    return plist;
  });
};

export default withQuietFirebase;

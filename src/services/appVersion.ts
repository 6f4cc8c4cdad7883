import Constants from 'expo-constants';
import { Platform } from 'react-native';

const SYSTEMS: Partial<Record<typeof Platform.OS, string>> = {
  ios: `iOS ${Platform.Version}`,
  android: `Android API ${Platform.Version}`,
};

/** "1.2.0 (iOS 18.1)", for the agent who reads a member's message. */
export const APP_VERSION = `${Constants.expoConfig?.version ?? '?'} (${SYSTEMS[Platform.OS] ?? Platform.OS})`;

export const EXPO_CLI = require.resolve('expo/bin/cli');

/** Builds need no Expo account and send nothing to Expo. */
export const EXPO_ENV = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

// Plain JavaScript, because native builds load it through react-native.config.js.
/* global __dirname */
const { existsSync } = require('node:fs');
const path = require('node:path');

const android = path.resolve(__dirname, '..', process.env.GOOGLE_SERVICES_JSON ?? 'google-services.json');
const ios = path.resolve(__dirname, '..', process.env.GOOGLE_SERVICES_PLIST ?? 'GoogleService-Info.plist');

/**
 * Firebase's two files, or undefined while either is missing. A build then leaves Crashlytics out.
 * @type {{ android: string, ios: string } | undefined}
 */
exports.googleServices = existsSync(android) && existsSync(ios) ? { android, ios } : undefined;

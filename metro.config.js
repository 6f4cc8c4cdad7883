const { getDefaultConfig } = require('expo/metro-config');

const { version } = require('./package.json');

// Xcode and Gradle bundle with this command. A release without an https address would only ever look offline.
if (
  process.argv.includes('export:embed') &&
  process.env.NODE_ENV === 'production' &&
  !process.env.EXPO_PUBLIC_API_URL?.startsWith('https://')
) {
  throw new Error("Set EXPO_PUBLIC_API_URL to your server's https address for a release build.");
}

const config = getDefaultConfig(__dirname);

// The web build has the app's version written into it, and Metro's cache would keep the old one.
config.cacheVersion += ` ${version}`;

// A module runs when it is first used, so that a start pays only for the first screen.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;

const { googleServices } = require('./plugins/googleServices');

// Linked without its service files, Crashlytics stops the app as it starts.
const unlinked = { platforms: { ios: null, android: null } };

module.exports = {
  dependencies: googleServices
    ? {}
    : { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked },
};

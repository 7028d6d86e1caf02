const { withInfoPlist } = require('expo/config-plugins');

// Adds to app.json what depends on the build's environment.
module.exports = ({ config }) => {
  const iosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
  if (!iosClientId) throw new Error('EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID is not set; see docs/configuration.md');

  // Google returns to an iOS app through a URL scheme that is its client id reversed.
  const iosUrlScheme = iosClientId.split('.').reverse().join('.');
  return {
    ...config,
    plugins: [...config.plugins, ['react-native-nitro-google-signin', { iosUrlScheme }], withoutBackgroundFetch],
    extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
  };
};

// expo-task-manager always adds the `fetch` background mode, which App Review rejects in an app that does not use it.
function withoutBackgroundFetch(config) {
  return withInfoPlist(config, (plistConfig) => {
    const { modResults } = plistConfig;
    modResults.UIBackgroundModes = modResults.UIBackgroundModes.filter((mode) => mode !== 'fetch');
    return plistConfig;
  });
}

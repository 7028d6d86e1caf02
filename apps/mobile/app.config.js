const { AndroidConfig, withAndroidManifest, withInfoPlist } = require('expo/config-plugins');

// Adds to app.json what depends on the build's environment, and what no library's plugin offers.
module.exports = ({ config }) => {
  const iosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
  if (!iosClientId) throw new Error('EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID is not set; see docs/configuration.md');

  // Google returns to an iOS app through a URL scheme that is its client id reversed.
  const iosUrlScheme = iosClientId.split('.').reverse().join('.');
  return {
    ...config,
    // Android gets its push token from Firebase, which this file initialises.
    android: { ...config.android, googleServicesFile: process.env.GOOGLE_SERVICES_JSON },
    plugins: [
      ...config.plugins,
      ['react-native-nitro-google-signin', { iosUrlScheme }],
      withoutBackgroundFetch,
      withTextRecognitionModel,
    ],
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

// Without this entry, Google Play downloads ML Kit's model on the first scan, which then reads nothing.
function withTextRecognitionModel(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;
    const application = getMainApplicationOrThrow(manifestConfig.modResults);
    const name = 'com.google.mlkit.vision.DEPENDENCIES';
    addMetaDataItemToMainApplication(application, name, 'ocr');
    // expo-dev-launcher's debug manifest has another value under this name, which would fail the manifest merge.
    application['meta-data'].find(({ $ }) => $['android:name'] === name).$['tools:replace'] = 'android:value';
    return manifestConfig;
  });
}

// Marks an Android build as a Wear OS app that works without a phone.
const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const WATCH_FEATURE = 'android.hardware.type.watch';
const STANDALONE_KEY = 'com.google.android.wearable.standalone';
const WEAR_OS_3_API_LEVEL = '30';

const withMinSdkVersion = AndroidConfig.BuildProperties.createBuildGradlePropsConfigPlugin(
  [{ propName: 'android.minSdkVersion', propValueGetter: () => WEAR_OS_3_API_LEVEL }],
  'withWearOsMinSdkVersion',
);

module.exports = function withWearOs(config) {
  return withAndroidManifest(withMinSdkVersion(config), (mod) => {
    const { manifest } = mod.modResults;
    manifest['uses-feature'] = [
      ...(manifest['uses-feature'] ?? []).filter(({ $ }) => $['android:name'] !== WATCH_FEATURE),
      { $: { 'android:name': WATCH_FEATURE } },
    ];
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, STANDALONE_KEY, 'true');
    return mod;
  });
};

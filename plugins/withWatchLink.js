// The native set-up that react-native-wear-connectivity needs, on both the phone and the watch.
const { AndroidConfig, withAndroidManifest, withMainApplication } = require('expo/config-plugins');

const SERVICE_NAME = 'com.wearconnectivity.WearConnectivityTask';
const PERMISSIONS = ['FOREGROUND_SERVICE', 'FOREGROUND_SERVICE_DATA_SYNC', 'WAKE_LOCK'].map(
  (name) => `android.permission.${name}`,
);

// The library starts its service for each message. From Android 12 that throws in the background,
// and the library catches only JSONException. Converting the exception drops the message, which the
// watch repeats, instead of crashing the app or leaving the library's wake lock held.
const SERVICE_START_OVERRIDE = `
  override fun startForegroundService(service: android.content.Intent?): android.content.ComponentName? {
    try {
      return super.startForegroundService(service)
    } catch (error: IllegalStateException) {
      if (service?.component?.className != "${SERVICE_NAME}") throw error
      throw org.json.JSONException("Watch link message dropped: " + error.message)
    }
  }
`;
const CLASS_HEADER_PATTERN = /^class MainApplication\b.*\{$/m;

function withLinkService(config) {
  return withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const attributes = {
      'android:name': SERVICE_NAME,
      'android:exported': 'false',
      'android:foregroundServiceType': 'dataSync',
    };
    application.service = [
      ...(application.service ?? []).filter(({ $ }) => $['android:name'] !== SERVICE_NAME),
      { $: attributes },
    ];
    return mod;
  });
}

function withServiceStartOverride(config) {
  return withMainApplication(config, (mod) => {
    const { contents, path } = mod.modResults;
    if (!CLASS_HEADER_PATTERN.test(contents)) {
      throw new Error(`Expected a Kotlin class MainApplication in path=${path}.`);
    }
    if (!contents.includes(SERVICE_NAME)) {
      mod.modResults.contents = contents.replace(
        CLASS_HEADER_PATTERN,
        (header) => `${header}\n${SERVICE_START_OVERRIDE}`,
      );
    }
    return mod;
  });
}

module.exports = function withWatchLink(config) {
  const configWithPermissions = AndroidConfig.Permissions.withPermissions(config, PERMISSIONS);
  return withServiceStartOverride(withLinkService(configWithPermissions));
};

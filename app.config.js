const { version } = require('./package.json');

const { env } = process;
const APPLICATION_ID = env.FELLMARK_APPLICATION_ID || 'app.fellmark';
const BACKGROUND_COLOR = '#101014';
// Android draws only the alpha channel, so the opaque app icon would appear as a square.
const STATUS_BAR_ICON = './assets/statusBarIcon.png';

// Unset values stay undefined, because Expo serialises a null in `extra` as an empty object.
function getFirebaseSettings() {
  const firebase = {
    projectId: env.FELLMARK_FIREBASE_PROJECT_ID,
    apiKey: env.FELLMARK_FIREBASE_API_KEY,
    appId: env.FELLMARK_FIREBASE_APP_ID,
  };
  if (!Object.values(firebase).every(Boolean)) {
    return {};
  }
  return { firebase, webUrl: env.FELLMARK_WEB_URL || `https://${firebase.projectId}.web.app` };
}

module.exports = {
  name: 'Fellmark',
  slug: 'fellmark',
  scheme: 'fellmark',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    associatedDomains: env.FELLMARK_PASSKEY_DOMAIN
      ? [`webcredentials:${env.FELLMARK_PASSKEY_DOMAIN}`]
      : undefined,
    infoPlist: {
      // Spoken warnings are the only ones that a locked iPhone can give.
      UIBackgroundModes: ['audio'],
      // The share sheet's "Save Image" needs this.
      NSPhotoLibraryAddUsageDescription:
        'Fellmark saves your completion card to your photos when you ask it to.',
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/logo.png', backgroundColor: BACKGROUND_COLOR },
    permissions: [
      'android.permission.BLUETOOTH_ADVERTISE',
      // expo-task-manager schedules persisted jobs, and its own manifest does not declare this.
      'android.permission.RECEIVE_BOOT_COMPLETED',
    ],
    // WRITE_EXTERNAL_STORAGE stays, because the camera needs it up to Android 9.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    // The app's files hold the session token, and its maps exceed Android's backup quota of 25 MB.
    allowBackup: false,
  },
  plugins: [
    // Listed first, because the mods of an earlier plugin run after those of a later one.
    './plugins/withoutUnusedCapabilities',
    './plugins/withBackupExclusions',
    '@maplibre/maplibre-react-native',
    './plugins/withWatchLink',
    'expo-background-task',
    ['expo-notifications', { icon: STATUS_BAR_ICON }],
    'expo-web-browser',
    [
      'expo-splash-screen',
      { image: './assets/logo.png', imageWidth: 240, backgroundColor: BACKGROUND_COLOR },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Fellmark uses your location to show you on the map, record your walks and tick off summits.',
        locationAlwaysAndWhenInUsePermission:
          'Fellmark keeps recording your walk while the screen is locked.',
        locationAlwaysPermission: false,
        // The module links Core Motion, and the App Store rejects such a binary without this text.
        motionUsagePermission: 'Fellmark does not use your motion and fitness data.',
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: STATUS_BAR_ICON,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission:
          'Fellmark adds the photos you choose to your walks and condition reports.',
        cameraPermission:
          'Fellmark uses the camera for photos of your walks and of conditions on the hill.',
        microphonePermission: false,
      },
    ],
    // neverForLocation stays off: it would cap the location permission at Android 11.
    [
      'react-native-ble-plx',
      {
        modes: ['central', 'peripheral'],
        bluetoothAlwaysPermission:
          'Fellmark uses Bluetooth so that your party can see each other on the map with no signal.',
      },
    ],
  ],
  extra: {
    appVersion: version,
    regionsUrl: env.FELLMARK_REGIONS_URL || undefined,
    supportEmail: env.FELLMARK_SUPPORT_EMAIL || undefined,
    ...getFirebaseSettings(),
  },
};

import { execFileSync } from 'node:child_process';

let ios;
let manifest;

const getName = ({ $ }) => $['android:name'].replace('android.permission.', '');
const isRemoved = ({ $ }) => $['tools:node'] === 'remove';
const listUsageKeys = () =>
  Object.keys(ios.infoPlist).filter(
    // expo-dev-client removes its local network key from release builds.
    (key) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
  );

beforeAll(() => {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { env: { ...process.env, EXPO_OFFLINE: '1', FELLMARK_PASSKEY_DOMAIN: 'fellmark.example' } },
  );
  const { modResults } = JSON.parse(output)._internal;
  ios = modResults.ios;
  manifest = modResults.android.manifest.manifest;
});

describe('Android', () => {
  test('the manifest adds only the permissions that the app uses', () => {
    const permissions = manifest['uses-permission'].filter((entry) => !isRemoved(entry));
    expect(permissions.map(getName).sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_ADVERTISE',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_DATA_SYNC',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'WAKE_LOCK',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('permissions that libraries add needlessly are removed', () => {
    expect(manifest['uses-permission'].filter(isRemoved).map(getName).sort()).toEqual([
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
    ]);
  });

  test('the session token is not in cloud backups', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test('fellmark:// links open the app', () => {
    const filters = manifest.application[0].activity[0]['intent-filter'];
    const schemes = filters.flatMap(({ data = [] }) => data.map(({ $ }) => $['android:scheme']));
    expect(schemes).toContain('fellmark');
  });
});

describe('iOS', () => {
  test('there is a usage text for each protected API that the app links', () => {
    expect(listUsageKeys().sort()).toEqual([
      'NSBluetoothAlwaysUsageDescription',
      'NSCameraUsageDescription',
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('no usage text is a library default', () => {
    expect(listUsageKeys().filter((key) => !ios.infoPlist[key].startsWith('Fellmark '))).toEqual(
      [],
    );
  });

  test('the background modes are speech, the party radio, recording and deferred sending', () => {
    expect([...ios.infoPlist.UIBackgroundModes].sort()).toEqual([
      'audio',
      'bluetooth-central',
      'bluetooth-peripheral',
      'location',
      'processing',
    ]);
  });

  test('the background task’s identifier is permitted', () => {
    expect(ios.infoPlist.BGTaskSchedulerPermittedIdentifiers).toEqual([
      'com.expo.modules.backgroundtask.processing',
    ]);
  });

  test('the only entitlement is the passkey domain', () => {
    expect(ios.entitlements).toEqual({
      'com.apple.developer.associated-domains': ['webcredentials:fellmark.example'],
    });
  });

  test('fellmark:// links open the app', () => {
    const schemes = ios.infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes);
    expect(schemes).toContain('fellmark');
  });
});

import { PermissionsAndroid, Platform } from 'react-native';

const ANDROID_12_API_LEVEL = 31;

// Scans need precise location on every version, because the manifest does not declare
// neverForLocation. Android 12 ignores a request for it that leaves out coarse location.
function listAndroidPermissions() {
  const names = ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION'];
  if (Platform.Version >= ANDROID_12_API_LEVEL) {
    names.push('BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT', 'BLUETOOTH_ADVERTISE');
  }
  return names.map((name) => PermissionsAndroid.PERMISSIONS[name]);
}

/** Always true on iOS, which reports a refusal as the adapter state Unauthorized. */
export async function hasBluetoothPermission() {
  if (Platform.OS !== 'android') {
    return true;
  }
  const results = await Promise.all(
    listAndroidPermissions().map((permission) => PermissionsAndroid.check(permission)),
  );
  return results.every(Boolean);
}

/** iOS prompts by itself when Bluetooth is first used. */
export async function requestBluetoothPermission() {
  if (Platform.OS === 'android') {
    await PermissionsAndroid.requestMultiple(listAndroidPermissions());
  }
}

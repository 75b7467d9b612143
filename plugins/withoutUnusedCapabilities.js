// Removes iOS capabilities that Expo's modules declare by default and the app does not use.
const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

// expo-task-manager adds this mode, but the app's tasks use the location and processing modes.
const withoutBackgroundFetch = (config) =>
  withInfoPlist(config, (mod) => {
    const infoPlist = mod.modResults;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes.filter((mode) => mode !== 'fetch');
    return mod;
  });

// expo-notifications adds this entitlement, but every notification is local.
const withoutPushNotifications = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

module.exports = function withoutUnusedCapabilities(config) {
  return withoutPushNotifications(withoutBackgroundFetch(config));
};

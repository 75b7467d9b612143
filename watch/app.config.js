const { existsSync } = require('node:fs');
const path = require('node:path');

// Expo reads .env files only from this directory, and the application id is set in the parent's.
['../.env.local', '../.env']
  .map((fileName) => path.resolve(__dirname, fileName))
  .filter(existsSync)
  .forEach((filePath) => process.loadEnvFile(filePath));

const { name, slug, version, android } = require('../app.config');

const BACKGROUND_COLOR = '#000000';

module.exports = {
  name,
  slug,
  version,
  platforms: ['android'],
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: '../assets/icon.png',
  android: {
    // Wear OS links only apps with the same application id and signing key.
    package: android.package,
    adaptiveIcon: { ...android.adaptiveIcon, foregroundImage: '../assets/logo.png' },
    // expo-task-manager schedules persisted jobs, and its own manifest does not declare this.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    '../plugins/withWearOs',
    '../plugins/withWatchLink',
    ['expo-location', { isAndroidForegroundServiceEnabled: true }],
    [
      'expo-splash-screen',
      { image: '../assets/logo.png', imageWidth: 96, backgroundColor: BACKGROUND_COLOR },
    ],
  ],
};

const { version } = require('./package.json');

const APPLICATION_ID = process.env.FELLMARK_APPLICATION_ID ?? 'app.fellmark';
const BACKGROUND_COLOR = '#101014';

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
  ios: { bundleIdentifier: APPLICATION_ID },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/logo.png', backgroundColor: BACKGROUND_COLOR },
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/logo.png', imageWidth: 240, backgroundColor: BACKGROUND_COLOR },
    ],
  ],
  extra: { appVersion: version },
};

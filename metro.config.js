const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('pmtiles', 'pbf', 'bin');

// A module is evaluated on first use, so neither a cold start nor the location task's headless
// start pays for screens and libraries that it does not reach. Expo's default is off.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;

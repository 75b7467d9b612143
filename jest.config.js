const expoPreset = require('jest-expo/jest-preset');

// Calendar-day rules depend on the time zone, and British Summer Time exposes UTC mistakes.
process.env.TZ = 'Europe/London';

const esbuildTransform = '<rootDir>/test/support/esbuildTransform.js';
const NATIVE_TESTS = ['<rootDir>/drivers/**/*.test.js', '<rootDir>/**/*.render.test.js'];
const SOURCE_PATTERN = '\\.[jt]sx?$';
// Only Babel handles Flow, worklets, inlined platform names and the hoisting of jest.mock.
const BABEL_FILES = [
  '/node_modules/(@?react-native|@?expo|@gorhom|jest-expo)',
  '\\.test\\.js$',
  '/CelebrationBanner\\.js$',
].join('|');

const sharedOptions = {
  modulePathIgnorePatterns: ['<rootDir>/(build|dist|dev/dist|functions/lib|test-results)/'],
  transformIgnorePatterns: expoPreset.transformIgnorePatterns.slice(1),
  setupFilesAfterEnv: ['<rootDir>/test/support/setUpPropertyTests.js'],
};

const nodeOptions = {
  ...sharedOptions,
  testEnvironment: 'node',
  transform: { '\\.m?js$': esbuildTransform },
};

const nativeOptions = {
  ...sharedOptions,
  // As in Metro: the worklets in these packages' CommonJS builds capture all of React Native.
  moduleNameMapper: { '^(@gorhom/bottom-sheet|react-native-draggable-flatlist)$': '$1/src' },
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/support/setUpTextDecoder.js',
  ],
  transform: {
    [`^(?!.*(${BABEL_FILES})).*\\.m?js$`]: esbuildTransform,
    '\\.mjs$': expoPreset.transform[SOURCE_PATTERN],
  },
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...nodeOptions,
      displayName: 'unit',
      testMatch: ['<rootDir>/**/*.test.js'],
      testPathIgnorePatterns: [
        '/node_modules/',
        '<rootDir>/(drivers|test/rules|test/functions)/',
        '\\.render\\.test\\.js$',
      ],
    },
    {
      ...nodeOptions,
      displayName: 'backend',
      setupFiles: ['<rootDir>/test/support/setUpEmulatorEnvironment.js'],
      testMatch: ['<rootDir>/test/{rules,functions}/**/*.test.js'],
    },
    // The default preset of jest-expo is iOS.
    { ...nativeOptions, displayName: 'native', preset: 'jest-expo', testMatch: NATIVE_TESTS },
    {
      ...nativeOptions,
      displayName: 'android',
      preset: 'jest-expo/android',
      testMatch: ['<rootDir>/test/phone/withFirebase.render.test.js'],
    },
  ],
};

const expoPreset = require('jest-expo/jest-preset');

// Calendar-day rules depend on the time zone, and British Summer Time exposes UTC mistakes.
process.env.TZ = 'Europe/London';

const babelTransform = expoPreset.transform['\\.[jt]sx?$'];
const esbuildTransform = '<rootDir>/test/support/esbuildTransform.js';
const NATIVE_TESTS = ['<rootDir>/drivers/**/*.test.js', '<rootDir>/**/*.render.test.js'];
const NATIVE_PACKAGES =
  'react-native|@react-native|@react-navigation|expo|@expo|@gorhom|@maplibre|@shopify|jest-expo';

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
    {
      ...sharedOptions,
      displayName: 'native',
      preset: 'jest-expo',
      testMatch: NATIVE_TESTS,
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '<rootDir>/test/support/setUpTextDecoder.js',
      ],
      transform: {
        [`^(?!.*/node_modules/(${NATIVE_PACKAGES})).*/node_modules/.*\\.m?js$`]: esbuildTransform,
        '\\.mjs$': babelTransform,
      },
    },
  ],
};

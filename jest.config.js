const { transform } = require('jest-expo/jest-preset');

// A zone with daylight saving time and a negative UTC offset exposes code that assumes UTC.
process.env.TZ = 'America/New_York';

const ES_MODULE_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@reduxjs',
  'cheap-ruler',
  'd3-',
  'immer',
  'internmap',
  'p-timeout',
  'react-error-boundary',
  'react-redux',
  'standard-navigation',
  'uuid',
];

const FAKE_TIMERS_SETUP = '<rootDir>/test/support/setUpFakeTimers.ts';

const babelTransform = transform['\\.[jt]sx?$'];

const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transform: { '\\.(mjs|[jt]sx?)$': babelTransform },
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
};

module.exports = {
  // Only ends a hung test. With a cold cache, the first render transforms much of React Native.
  testTimeout: 300_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/test/services/'],
      setupFilesAfterEnv: [FAKE_TIMERS_SETUP, '<rootDir>/test/support/setUpFastCheck.ts'],
    },
    {
      ...sharedConfig,
      displayName: 'ios',
      preset: 'jest-expo',
      resolver: 'react-native-worklets/jest/resolver',
      testMatch: ['<rootDir>/test/**/*.test.tsx', '<rootDir>/test/services/**/*.test.ts'],
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: [FAKE_TIMERS_SETUP, '<rootDir>/test/support/setUpReactNative.ts'],
    },
  ],
};

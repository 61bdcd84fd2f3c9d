const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
  '@shopify/flash-list',
  'd3-',
  'internmap',
  '@formatjs',
];

const sharedOptions = {
  transform: { '\\.m?[jt]sx?$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join('|')}))`],
  modulePathIgnorePatterns: ['<rootDir>/server/.venv', '<rootDir>/dev/preview/package.json'],
};

function createDeviceProject(platform, testMatch) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    // The preset adds its own transform for every other file.
    transform: { '\\.mjs$': 'babel-jest' },
    setupFiles: ['<rootDir>/test/setupNativeModules.ts'],
    testMatch,
  };
}

const DEVICE_SERVICE_TESTS = '<rootDir>/src/services/expo/**/*.test.{ts,tsx}';
const APP_TEST = '<rootDir>/src/__tests__/App.test.tsx';
const COMPONENT_TESTS = '<rootDir>/src/**/*.test.tsx';

module.exports = {
  projects: [
    {
      ...sharedOptions,
      displayName: 'unit',
      testMatch: ['<rootDir>/{src,dev}/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/src/services/expo/'],
    },
    createDeviceProject('ios', [DEVICE_SERVICE_TESTS, COMPONENT_TESTS]),
    createDeviceProject('android', [DEVICE_SERVICE_TESTS, APP_TEST]),
    {
      // jest-expo replaces `fetch`, so tests against the real server run in plain Node.
      ...sharedOptions,
      displayName: 'integration',
      testMatch: ['<rootDir>/test/integration/**/*.test.ts'],
    },
  ],
  testTimeout: 30_000,
};

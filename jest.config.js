const { availableParallelism } = require('node:os');

// Packages that ship ES modules or Flow source, which Babel must transform.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify/flash-list',
  '@maplibre/maplibre-react-native',
  'geodesy',
  'supercluster',
  'kdbush',
];

const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
};

module.exports = {
  testTimeout: 120_000,
  // The default leaves one core idle, which halves the speed on two.
  maxWorkers: Math.min(4, availableParallelism()),
  projects: [
    {
      ...sharedConfig,
      displayName: 'services',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/{services,utils,scripts}/**/*.test.ts'],
    },
    {
      ...sharedConfig,
      displayName: 'native',
      preset: 'jest-expo',
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFilesAfterEnv: ['<rootDir>/test/support/setUpNativeLibraries.ts'],
      testMatch: ['<rootDir>/test/{platform,screens}/**/*.test.{ts,tsx}'],
    },
    {
      ...sharedConfig,
      displayName: 'acceptance',
      testEnvironment: 'node',
      globalSetup: '<rootDir>/test/acceptance/support/startPreview.js',
      globalTeardown: '<rootDir>/test/acceptance/support/stopPreview.js',
      testMatch: ['<rootDir>/test/acceptance/**/*.test.ts'],
    },
  ],
};

const { transform } = require('jest-expo/jest-preset');

// Libraries that publish only modern modules or raw source, which Babel must compile.
const COMPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@reduxjs',
  'immer',
  'react-redux',
  '@shopify/flash-list',
  'flatqueue',
  'pbf',
  'uuid',
  'suncalc',
  'p-retry',
  'is-network-error',
];

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver.js',
  testMatch: ['<rootDir>/__tests__/**/*.test.ts?(x)'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transform,
  transformIgnorePatterns: [`node_modules/(?!${COMPILED.join('|')})`],
  testTimeout: 60_000,
  // What runs only in a browser is left to the browser journeys.
  collectCoverageFrom: [
    '{app,components,hooks,modules,providers,services}/**/*.{ts,tsx}',
    '!modules/map/view/**',
    '!**/*.web.{ts,tsx}',
  ],
  coverageThreshold: { global: { statements: 80 } },
  coverageReporters: ['text-summary'],
};

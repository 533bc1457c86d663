// Libraries that publish only modern modules or raw source, which must be compiled.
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

// Babel compiles the app, its tests, React Native's Flow and the swipe's worklets. esbuild does the rest.
const FOR_BABEL =
  '/client/|/node_modules/(react-native|@react-native|jest-expo)/|ReanimatedSwipeable';

const on = (platform, tests) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  resolver: 'react-native-worklets/jest/resolver.js',
  testMatch: [`<rootDir>/__tests__/${tests}`],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // As Metro does, since only its source compiles into worklets.
    'gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  transform: {
    [`^(?!.*(${FOR_BABEL})).*\\.[jt]sx?$`]: [
      '<rootDir>/__tests__/support/esbuildTransform.js',
      { platform },
    ],
    '\\.[jt]sx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'jest', platform, engine: 'hermes' } },
    ],
  },
  transformIgnorePatterns: [`node_modules/(?!${COMPILED.join('|')})`],
});

module.exports = {
  projects: [
    on('ios', '**/*.test.ts?(x)'),
    // The same journey counts toward coverage on iOS.
    { ...on('android', 'app/firstTrip.test.tsx'), coveragePathIgnorePatterns: ['/'] },
  ],
  testTimeout: 120_000,
  // What runs only in a browser is left to the browser journeys.
  collectCoverageFrom: [
    '{app,components,hooks,modules,providers,services}/**/*.{ts,tsx}',
    '!modules/map/view/**',
    '!**/*.web.{ts,tsx}',
  ],
  coverageThreshold: { global: { statements: 80 } },
  coverageReporters: ['text-summary'],
};

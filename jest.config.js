// Name prefixes of the packages that ship untranspiled ES modules or Flow.
const TRANSPILED_PACKAGES = [
  '@notifee',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@shopify/flash-list',
  'gifted-charts-core',
  'immer',
  'react-native',
  'react-redux',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['**/*.test.js'],
  modulePathIgnorePatterns: ['<rootDir>/(android|build|ios|server)/'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/jest/teardown.js', '<rootDir>/test/jest/setup.js'],
  transform: { '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js' },
  transformIgnorePatterns: [`node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`],
  // The first render in a file transpiles the modules that React Native requires lazily.
  testTimeout: 60_000,
};

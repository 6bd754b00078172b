const packagesToTransform = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'immer',
  'mime/',
  'react-error-boundary',
  'react-redux',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver.js',
  roots: ['src', 'dev', 'test'],
  testMatch: ['**/*.test.{ts,tsx}'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    './test/support/matchHermesIntl.ts',
  ],
  transformIgnorePatterns: [
    `node_modules/(?!${packagesToTransform.join('|')})`,
  ],
  testTimeout: 120000,
};

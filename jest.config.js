const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@gorhom',
  '@shopify/flash-list',
  'supercluster',
  'kdbush',
  'react-error-boundary',
];

module.exports = {
  maxWorkers: '50%',
  testTimeout: 60_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/app/**/*.test.js'],
    setupFilesAfterEnv: ['<rootDir>/tests/app/support/setup.js'],
    transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
    clearMocks: true,
  })),
};

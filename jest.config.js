// These packages ship ES modules or untranspiled code.
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@gorhom',
  '@reduxjs',
  '@shopify',
  'immer',
  'pretty-bytes',
  'react-redux',
  'standard-navigation',
];

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src'],
  testMatch: ['**/*.test.ts?(x)'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
  transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  clearMocks: true,
});

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The first test of a run also transforms React Native's lazily loaded modules.
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
};

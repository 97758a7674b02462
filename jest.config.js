const preset = require('@react-native/jest-preset');

const UNCOMPILED_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@notifee',
  '@bugsnag',
  '@shopify',
  '@reduxjs',
  'immer',
  'react-redux',
  'lucide-react-native',
];

function createProject(platform) {
  return {
    ...preset,
    displayName: platform,
    haste: { ...preset.haste, defaultPlatform: platform },
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    testMatch: ['**/*.test.{ts,tsx}'],
    transform: { ...preset.transform, '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')})/)`,
    ],
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
    ],
    setupFilesAfterEnv: ['<rootDir>/jest/setup.ts'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The first test of a file also compiles the React Native modules that it uses.
  testTimeout: 120_000,
};

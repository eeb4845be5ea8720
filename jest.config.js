const { transformIgnorePatterns } = require('jest-expo/jest-preset');

/** Code without React Native imports runs once, in Node. All other tests run once per platform. */
const NODE_TEST_DIRECTORIES = ['domain', 'stores', 'services/places'];
const APP_CONFIG_TEST = '<rootDir>/app.config.test.ts';

/** Under the `react-native` export condition these packages resolve to untranspiled ES modules. */
const ES_MODULE_PACKAGES = ['@reduxjs/toolkit', 'immer', 'react-redux', '@shopify/flash-list'];

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: [
      '/node_modules/',
      APP_CONFIG_TEST,
      ...NODE_TEST_DIRECTORIES.map((directory) => `<rootDir>/${directory}/`),
    ],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
    ),
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: [
        APP_CONFIG_TEST,
        ...NODE_TEST_DIRECTORIES.map((directory) => `<rootDir>/${directory}/**/*.test.ts`),
      ],
      // The `@/` path alias of tsconfig.json; the jest-expo presets read it from that file.
      moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};

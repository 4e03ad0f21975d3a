const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };

// These packages publish untranspiled ES modules to React Native.
const transformedPackages = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'lucide-react-native',
  '@shopify/flash-list',
  '@reduxjs',
  'react-redux',
  'immer',
  'write-excel-file',
];

function createNodeProject(displayName, options) {
  return {
    displayName,
    testEnvironment: 'node',
    moduleNameMapper,
    transform: { '\\.tsx?$': 'babel-jest' },
    ...options,
  };
}

function createNativeProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    moduleNameMapper,
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!(${transformedPackages.join('|')}))`],
    setupFilesAfterEnv: ['<rootDir>/test/setup-native.ts'],
  };
}

module.exports = {
  // With an empty cache, a worker's first screen test transforms every module that the routes import.
  testTimeout: 600_000,
  projects: [
    createNodeProject('logic', {
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '/test/integration/'],
    }),
    createNodeProject('integration', {
      testMatch: ['<rootDir>/test/integration/**/*.test.ts'],
      globalSetup: '<rootDir>/test/integration/global-setup.ts',
      globalTeardown: '<rootDir>/test/integration/global-teardown.ts',
    }),
    createNativeProject('ios'),
    createNativeProject('android'),
  ],
};

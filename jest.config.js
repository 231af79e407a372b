const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };
const ESM_PACKAGES = ['victory', 'p-map', 'cmu-pronouncing-dictionary', '@iconify', 'twrnc'];
const sharedConfig = {
  moduleNameMapper,
  modulePathIgnorePatterns: ['<rootDir>/dist/', '<rootDir>/.cache/'],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ESM_PACKAGES.join('|')}|`),
  ),
};

module.exports = {
  // With a cold cache, a file's first test also compiles the modules that load on demand.
  testTimeout: 180_000,
  // The default leaves one core idle, which on two cores means no parallelism.
  maxWorkers: '100%',
  projects: [
    {
      ...sharedConfig,
      displayName: 'app',
      preset: 'jest-expo',
      resolver: 'react-native-worklets/jest/resolver',
      setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
      testMatch: ['<rootDir>/{src,test}/**/*.test.{ts,tsx}'],
    },
    {
      ...sharedConfig,
      displayName: 'node',
      testEnvironment: 'node',
      transform: { '\\.m?[jt]sx?$': 'babel-jest' },
      testMatch: ['<rootDir>/{tools,server,dev,plugins}/**/*.test.ts'],
    },
  ],
};

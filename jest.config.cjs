const { availableParallelism } = require('node:os');

// These packages ship only ES modules, which Jest must transform.
const ESM_PACKAGES =
  'arktype|arkregex|expo-server-sdk|fast-check|pure-rand|@libpdf|@noble|@scure|@sentry|@orpc|@openapi-spec|@standard|rou3';

const nodeProject = {
  transform: { '\\.(ts|m?js)$': '@swc/jest' },
  transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES})`],
};

const databaseHooks = {
  globalSetup: '<rootDir>/tests/jest/global-setup.cjs',
  globalTeardown: '<rootDir>/tests/jest/global-teardown.cjs',
};

function createPhoneProject(platform) {
  const { watchPlugins, passWithNoTests, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    ...databaseHooks,
    displayName: platform,
    testMatch: ['<rootDir>/apps/mobile/**/*.test.ts?(x)', '<rootDir>/tests/acceptance/**/*.test.ts?(x)'],
    testEnvironment: '<rootDir>/tests/jest/phone-environment.cjs',
    setupFilesAfterEnv: ['<rootDir>/apps/mobile/testing/jest-setup.cjs'],
    resolver: 'react-native-reanimated/jest/resolver',
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ESM_PACKAGES}|`),
    ),
  };
}

module.exports = {
  testTimeout: 120_000,
  // Each worker holds up to a dozen of PostgreSQL's 100 default connections.
  maxWorkers: Math.min(4, availableParallelism()),
  workerIdleMemoryLimit: '1500MB',
  // Some workers need more than the default of half a second.
  workerGracefulExitTimeout: 5000,
  projects: [
    { ...nodeProject, displayName: 'domain', testMatch: ['<rootDir>/packages/**/*.test.ts'] },
    {
      ...nodeProject,
      ...databaseHooks,
      displayName: 'server',
      testMatch: ['<rootDir>/apps/server/**/*.test.ts', '<rootDir>/tests/sync/*.test.ts'],
      testEnvironment: '<rootDir>/tests/jest/server-environment.cjs',
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};

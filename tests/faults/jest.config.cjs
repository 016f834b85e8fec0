const { projects } = require('../../jest.config.cjs');

module.exports = {
  ...projects.find(({ displayName }) => displayName === 'server'),
  displayName: 'faults',
  rootDir: '../..',
  testMatch: ['<rootDir>/tests/faults/*.test.ts'],
  testEnvironment: '<rootDir>/tests/faults/deployment/environment.cjs',
  transform: { '\\.(tsx?|m?js)$': '@swc/jest' },
  moduleNameMapper: { '^react-native$': '<rootDir>/tests/faults/fake-react-native.cjs' },
  testTimeout: 900_000,
  maxWorkers: 2,
};

const { testEnvironment } = require('jest-expo/ios/jest-preset');
const { addTestServer } = require('./add-test-server.cjs');

// Both presets use the same environment.
module.exports = addTestServer(require(testEnvironment));

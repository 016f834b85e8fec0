const { TestEnvironment } = require('jest-environment-node');
const { addTestServer } = require('./add-test-server.cjs');

module.exports = addTestServer(TestEnvironment);

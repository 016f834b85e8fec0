/**
 * Extends a Jest environment so that each test file gets its own server and database.
 * Node loads the server itself, outside Jest's sandbox, so it runs as it does in production.
 */
exports.addTestServer = (Environment) =>
  class extends Environment {
    async setup() {
      await super.setup();
      const { startTestServer } = await import('@rental/server/testing/start-test-server');
      this.global.testServer = await startTestServer();
    }

    handleTestEvent(event) {
      if (event.name === 'test_start') {
        this.global.testServer.clock.reset();
      }
    }

    async teardown() {
      const { testServer } = this.global;
      // Jest empties every object that is still global at teardown.
      delete this.global.testServer;
      await testServer?.stop();
      await super.teardown();
    }
  };

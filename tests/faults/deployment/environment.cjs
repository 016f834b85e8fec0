const { TestEnvironment } = require('jest-environment-node');

/** Gives each test file its own deployment. The factories find it where they look for the test server. */
module.exports = class extends TestEnvironment {
  async setup() {
    await super.setup();
    const { createDeployment } = await import('./deployment.ts');
    this.global.testServer = await createDeployment();
  }

  async teardown() {
    const deployment = this.global.testServer;
    // Jest empties every object that is still global at teardown.
    delete this.global.testServer;
    await deployment?.stop();
    await super.teardown();
  }
};

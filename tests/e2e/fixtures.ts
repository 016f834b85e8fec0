import { test as baseTest, expect } from '@playwright/test';
import { startTestServer } from '@rental/server/testing/start-test-server';
import { createPhone } from './phone.ts';

export const test = baseTest.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provideFixture) => {
      globalThis.testServer = await startTestServer();
      await provideFixture(globalThis.testServer);
      await globalThis.testServer.stop();
    },
    { auto: true },
  ],

  /** Opens the preview in a browser profile of its own, signed in as `user` if there is one. */
  async openPhone({ browser, server }, provideFixture) {
    const contexts = [];
    const pageErrors = [];
    await provideFixture(async ({ user, path = '/', ...contextOptions } = {}) => {
      const session = user && { user: { id: user.id, role: user.role, email: user.email }, tokens: user.tokens };
      const localStorage = [
        { name: 'apiUrl', value: server.url },
        { name: 'session', value: JSON.stringify(session ?? null) },
      ];
      const storageState = { cookies: [], origins: [{ origin: process.env.PREVIEW_URL, localStorage }] };
      const context = await browser.newContext({ storageState, ...contextOptions });
      contexts.push(context);
      await context.clock.setSystemTime(server.clock.now());
      const page = await context.newPage();
      page.on('dialog', (dialog) => dialog.accept());
      page.on('pageerror', (error) => pageErrors.push(error.stack));
      await page.goto(process.env.PREVIEW_URL + path);
      return createPhone(page);
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

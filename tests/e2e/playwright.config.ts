import { defineConfig } from '@playwright/test';
import which from 'which';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

const executablePath =
  process.env.CHROMIUM_PATH ?? CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
if (!executablePath) {
  throw new Error('Chromium was not found on PATH. Install it, or set CHROMIUM_PATH.');
}

export default defineConfig({
  globalSetup: './global-setup.ts',
  outputDir: '../../test-results/e2e',
  reporter: 'list',
  timeout: 300_000,
  expect: { timeout: 30_000 },
  use: {
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-DE',
    timezoneId: 'Europe/Berlin',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath },
  },
});

import { defineConfig } from '@playwright/test';
import { APP_URL, launchOptions } from './test/support/chromium.js';

export default defineConfig({
  testDir: 'test/browser',
  outputDir: `test-results/${process.env.TEST_RUN ?? 'browser'}`,
  globalSetup: './test/support/browserSetup.js',
  fullyParallel: true,
  workers: 2,
  retries: 0,
  forbidOnly: true,
  timeout: 280_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: launchOptions(),
  },
});

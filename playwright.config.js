const { defineConfig } = require('@playwright/test');
const { findChromium } = require('./dev/stack/settings');

module.exports = defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.js',
  globalSetup: require.resolve('./dev/preview/buildBundle'),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 15_000,
    launchOptions: { executablePath: findChromium() },
    locale: 'en-GB',
    screenshot: 'only-on-failure',
    timezoneId: 'UTC',
    viewport: { width: 390, height: 844 },
  },
});

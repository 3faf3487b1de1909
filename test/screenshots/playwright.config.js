const { defineConfig } = require('@playwright/test');
const baseConfig = require('../../playwright.config');

const { skipsBuild } = JSON.parse(process.env.SCREENSHOT_SELECTION);

module.exports = defineConfig({
  ...baseConfig,
  testDir: 'scenarios',
  testMatch: '*.js',
  globalSetup: skipsBuild ? undefined : baseConfig.globalSetup,
  outputDir: '../../test-results/screenshots',
  reporter: [['list', { printSteps: true }]],
  // A test renders a whole feature. Each of its actions has a timeout of its own.
  timeout: 0,
  use: {
    ...baseConfig.use,
    // Phones place glyphs at fractional positions. Hinting would distort the spacing.
    launchOptions: { ...baseConfig.use.launchOptions, args: ['--font-render-hinting=none'] },
    navigationTimeout: 60_000,
    screenshot: 'off',
    stackOptions: { hasWorker: false },
  },
});

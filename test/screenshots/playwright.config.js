const { defineConfig } = require('@playwright/test');
const baseConfig = require('../../playwright.config');

module.exports = defineConfig(baseConfig, {
  testDir: 'scenarios',
  testMatch: '*.js',
  outputDir: '../../test-results/screenshots',
  use: { stackOptions: { hasWorker: false } },
});

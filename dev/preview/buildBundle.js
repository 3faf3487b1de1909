const fs = require('node:fs');
const path = require('node:path');
const Metro = require('metro');
const { PREVIEW_BUNDLE_PATH } = require('../stack/settings');
const config = require('./metro.config');

/** Writes the preview's bundle, in production mode, for the tests and the screenshots. */
async function buildPreviewBundle() {
  const { code } = await Metro.runBuild(config, {
    entry: 'dev/index.js',
    platform: 'web',
    minify: false,
  });
  fs.mkdirSync(path.dirname(PREVIEW_BUNDLE_PATH), { recursive: true });
  fs.writeFileSync(PREVIEW_BUNDLE_PATH, code);
}

module.exports = buildPreviewBundle;

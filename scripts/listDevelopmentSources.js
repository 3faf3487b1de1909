const path = require('node:path');

const DEVELOPMENT_PATH_PATTERN = /^(dev|scripts|test|node_modules\/react-native-web)\//;

/** Returns those of a source map's `sources` that must not be in a release, as relative paths. */
const listDevelopmentSources = (sources, rootDirectory) =>
  sources
    .map((source) => path.relative(rootDirectory, path.resolve(rootDirectory, source)))
    .filter((source) => DEVELOPMENT_PATH_PATTERN.test(source));

module.exports = { listDevelopmentSources };

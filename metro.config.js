const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const EXCLUDED_DIRECTORIES = ['build', 'dev/data', 'screenshots', 'server', 'test-results'];

const createDirectoryPattern = (directory) => {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);
};

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList: EXCLUDED_DIRECTORIES.map(createDirectoryPattern) },
});

const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// The Python environment alone holds enough files to exhaust the file watcher.
const IGNORED_DIRECTORIES = ['server', '.data', 'screenshots', 'test-results'];

function createDirectoryPattern(name) {
  const directory = path.join(__dirname, name).replace(/\W/g, '\\$&');
  return new RegExp(`^${directory}([\\\\/]|$)`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList: IGNORED_DIRECTORIES.map(createDirectoryPattern) },
});

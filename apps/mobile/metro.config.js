const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The workspace packages and the hoisted node_modules are under the repository root.
  watchFolders: [path.resolve(__dirname, '../..')],
  resolver: { blockList: [/[\\/]\.venv[\\/]/] },
});

const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// Without Watchman, Metro exits if a watched directory is deleted just after its creation. So it
// watches neither the repository root, where tests write, nor the tools' caches in node_modules.
module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: ['node_modules', 'packages'].map((name) => path.resolve(__dirname, '../..', name)),
  resolver: { blockList: [/[\\/]node_modules[\\/]\.(cache|vite)/] },
});

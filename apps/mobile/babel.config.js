const { version: runtimeVersion } = require('@babel/runtime/package.json');

module.exports = {
  // Without the runtime's version, Babel copies its newer helpers into every module.
  presets: [['module:@react-native/babel-preset', { enableBabelRuntime: runtimeVersion }]],
  // zod needs the first plugin. The worklets plugin must be last.
  plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
};

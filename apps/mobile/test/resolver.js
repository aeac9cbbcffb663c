const resolveReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveReanimated = require('react-native-reanimated/jest/resolver');

/** Jest takes one resolver, so this chains the two that the libraries ship. */
module.exports = (request, options) =>
  resolveReanimated(request, {
    ...options,
    defaultResolver: (path, reanimatedOptions) =>
      resolveReactNative(path, { ...reanimatedOptions, defaultResolver: options.defaultResolver }),
  });

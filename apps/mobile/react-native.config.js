module.exports = {
  dependencies: {
    // Only iOS uses background refresh. Android is woken by push.
    'react-native-background-fetch': { platforms: { android: null } },
  },
};

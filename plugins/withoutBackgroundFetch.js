const { withInfoPlist } = require('expo/config-plugins');

/** Removes the iOS `fetch` background mode, which expo-task-manager adds and the app never uses. */
module.exports = function withoutBackgroundFetch(config) {
  return withInfoPlist(config, (plistConfig) => {
    const plist = plistConfig.modResults;
    plist.UIBackgroundModes = plist.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    return plistConfig;
  });
};

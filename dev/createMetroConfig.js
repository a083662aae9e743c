const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

/** Metro config for a dev entry in `entryDirectory`, whose imports reach up into the repository. */
module.exports = function createMetroConfig(entryDirectory) {
  const config = getDefaultConfig(entryDirectory);
  config.watchFolders = [path.resolve(__dirname, '..')];
  return config;
};

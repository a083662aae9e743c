const path = require('node:path');
const { getConfig } = require('expo/config');

// The installed build supplies the native settings; these are the fields that are read at run time.
const { exp } = getConfig(path.resolve(__dirname, '../..'), { skipPlugins: true });

module.exports = {
  name: exp.name,
  slug: exp.slug,
  version: exp.version,
  platforms: exp.platforms,
  orientation: exp.orientation,
  userInterfaceStyle: exp.userInterfaceStyle,
  ios: { bundleIdentifier: exp.ios.bundleIdentifier },
  android: { package: exp.android.package },
  extra: exp.extra,
};

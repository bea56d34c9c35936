const { expo } = require('../app.json');

const { name, slug, scheme, version, userInterfaceStyle, platforms, extra } = expo;

module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  extra,
  ios: { bundleIdentifier: expo.ios.bundleIdentifier },
  android: { package: expo.android.package },
  platforms: [...platforms, 'web'],
};

const { AndroidConfig, withStringsXml } = require('expo/config-plugins');

/**
 * Adds `strings` to values/strings.xml. Expo's `locales` setting writes only the per-language
 * files, and Android requires a default for every translated string.
 */
module.exports = function withAndroidDefaultStrings(config, strings) {
  const items = Object.entries(strings).map(([name, value]) =>
    AndroidConfig.Resources.buildResourceItem({ name, value }),
  );
  return withStringsXml(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.Strings.setStringItem(items, modConfig.modResults);
    return modConfig;
  });
};

const { withGradleProperties } = require('expo/config-plugins');

const SIZE_PROPERTY = 'AsyncStorage_db_size_in_MB';

/** Raises the size limit of AsyncStorage's database on Android, which defaults to 6 MB. */
module.exports = function withAsyncStorageSize(config, { sizeMegabytes }) {
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = [
      ...modConfig.modResults.filter(({ key }) => key !== SIZE_PROPERTY),
      { type: 'property', key: SIZE_PROPERTY, value: String(sizeMegabytes) },
    ];
    return modConfig;
  });
};

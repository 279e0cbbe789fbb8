const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY = 'AsyncStorage_db_size_in_MB';

/** Raises AsyncStorage's 6 MB cap on Android, which a few months of logs would fill. */
module.exports = function withStorageSize(config, { megabytes }) {
  return withGradleProperties(config, (gradle) => {
    gradle.modResults = [
      ...gradle.modResults.filter((line) => line.key !== PROPERTY),
      { type: 'property', key: PROPERTY, value: String(megabytes) },
    ];
    return gradle;
  });
};

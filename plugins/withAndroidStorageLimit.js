const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

const STORAGE_LIMIT_MB = 100;

/**
 * Raises AsyncStorage's total on Android from 6 MB, which holds about 25 years of entries.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withAndroidStorageLimit(config) {
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(STORAGE_LIMIT_MB),
    );
    return modConfig;
  });
};

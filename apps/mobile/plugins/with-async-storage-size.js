const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// Android's default of 6 MB holds about 18 000 records, and a write briefly keeps two copies of the state.
const DATABASE_SIZE_MB = 256;

module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    const { updateAndroidBuildProperty } = AndroidConfig.BuildProperties;
    updateAndroidBuildProperty(gradleConfig.modResults, 'AsyncStorage_db_size_in_MB', String(DATABASE_SIZE_MB));
    return gradleConfig;
  });
};

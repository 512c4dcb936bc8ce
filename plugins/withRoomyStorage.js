const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

/** Android's AsyncStorage refuses writes past 6 MB, which is about one season of captures and marks. */
module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(gradle.modResults, "AsyncStorage_db_size_in_MB", "200");
    return gradle;
  });

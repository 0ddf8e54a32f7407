const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// Android gives AsyncStorage 6 MB. This ceiling, which reserves nothing, covers a full account at the largest
// record size (6,000 × 256 KB), with room for the queue and the grade table.
const CEILING_MB = '2048';

module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      CEILING_MB,
    );
    return gradle;
  });

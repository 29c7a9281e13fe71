const { AndroidConfig, withGradleProperties } = require('expo/config-plugins')

/**
 * Raises the limit of the Android AsyncStorage database. At the default of 6 MB, writes fail as if
 * the disk were full.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ maxSizeMegabytes: number }>}
 */
module.exports = function withAsyncStorageSize(config, { maxSizeMegabytes }) {
  return withGradleProperties(config, gradleConfig => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(maxSizeMegabytes)
    )
    return gradleConfig
  })
}

import { AndroidConfig, type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

const MAX_DATABASE_MEGABYTES = 50;

/** By default, AsyncStorage on Android rejects writes once all records together reach 6 MB. */
const withStorageLimit: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(MAX_DATABASE_MEGABYTES),
    );
    return gradleConfig;
  });

export default withStorageLimit;

import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

const DATABASE_LIMIT_MB = 2048;

/** AsyncStorage refuses writes on Android once its database reaches the default limit of 6 MB. */
const withAndroidStorageLimit: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradleConfig) => ({
    ...gradleConfig,
    modResults: AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_LIMIT_MB),
    ),
  }));

export default withAndroidStorageLimit;

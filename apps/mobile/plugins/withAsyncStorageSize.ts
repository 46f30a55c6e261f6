import { AndroidConfig, type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

/** Android's AsyncStorage otherwise refuses writes beyond 6 MB in total. */
const withAsyncStorageSize: ConfigPlugin<{ sizeInMegabytes: number }> = (config, options) =>
  withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(options.sizeInMegabytes),
    );
    return gradleConfig;
  });

export default withAsyncStorageSize;

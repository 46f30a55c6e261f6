import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const SERVICE_ATTRIBUTES = {
  'android:name': 'com.callega.foregroundservice.CallForegroundService',
  'android:exported': 'false',
  'android:foregroundServiceType': 'phoneCall|microphone',
} as const;

const PERMISSIONS = [
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_MICROPHONE',
  'android.permission.FOREGROUND_SERVICE_PHONE_CALL',
  'android.permission.WAKE_LOCK',
];

/** Declares the service that modules/call-foreground-service implements. */
const withCallForegroundService: ConfigPlugin = (config) => {
  const configWithPermissions = AndroidConfig.Permissions.withPermissions(config, PERMISSIONS);
  return withAndroidManifest(configWithPermissions, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    const otherServices = (application.service ?? []).filter(
      (service) => service.$['android:name'] !== SERVICE_ATTRIBUTES['android:name'],
    );
    application.service = [...otherServices, { $: SERVICE_ATTRIBUTES }];
    return manifestConfig;
  });
};

export default withCallForegroundService;

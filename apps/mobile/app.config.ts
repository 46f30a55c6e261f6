import type { ExpoConfig } from 'expo/config';

const DEFAULT_APP_IDENTIFIER = 'com.callega.app';
const BRAND_COLOR = '#0B6E52';
const MICROPHONE_PERMISSION_TEXT =
  'Callega uses your microphone so that candidates and clients can hear you. Calls are recorded for your summary.';
/** App Store Connect rejects a binary that links WebRTC without this text (ITMS-90683). */
const CAMERA_PERMISSION_TEXT =
  'Callega makes voice calls only. Its calling software supports video, but never turns on your camera.';

const config: ExpoConfig = {
  name: 'Callega',
  slug: 'callega',
  version: '1.0.0',
  scheme: 'callega',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_COLOR,
  icon: './assets/icon.png',
  experiments: { typedRoutes: true },
  ios: {
    bundleIdentifier: process.env.IOS_BUNDLE_IDENTIFIER || DEFAULT_APP_IDENTIFIER,
  },
  android: {
    package: process.env.ANDROID_PACKAGE || DEFAULT_APP_IDENTIFIER,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE || './google-services.json',
    // The cache holds contacts and transcripts.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    permissions: [
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.MANAGE_OWN_CALLS',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.USE_FULL_SCREEN_INTENT',
    ],
    // Libraries and Expo's template ask for these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.CAMERA',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 96,
        backgroundColor: '#F7F4ED',
        dark: { image: './assets/splash-icon.png', backgroundColor: '#0F1613' },
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    [
      'expo-audio',
      { microphonePermission: MICROPHONE_PERMISSION_TEXT, enableBackgroundPlayback: false },
    ],
    [
      'expo-callkit-telecom',
      {
        microphonePermission: MICROPHONE_PERMISSION_TEXT,
        cameraPermission: CAMERA_PERMISSION_TEXT,
        sounds: ['./assets/ringback.wav'],
        defaultDialtone: 'ringback.wav',
        incomingCallTimeout: 45,
        // Exceeds the gateway's 60 s, so that the gateway decides that nobody answered.
        outgoingCallTimeout: 80,
      },
    ],
    './plugins/withCallForegroundService.ts',
    ['./plugins/withAsyncStorageSize.ts', { sizeInMegabytes: 100 }],
  ],
};

export default config;

import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { RING_TIMEOUT_MS } from '@callega/core/api';
import { describe, expect, test } from 'vitest';

const APP_DIRECTORY = path.resolve(import.meta.dirname, '../../apps/mobile');

interface ManifestElement {
  $: Record<string, string>;
}

const configJson = execFileSync('npx', ['expo', 'config', '--type=introspect', '--json'], {
  cwd: APP_DIRECTORY,
  encoding: 'utf8',
  env: {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_DOTENV: '1',
    IOS_BUNDLE_IDENTIFIER: 'com.example.agency',
    ANDROID_PACKAGE: '',
  },
});
const config = JSON.parse(configJson);
const { ios, android } = config._internal.modResults;

test('an identifier comes from its setting, or has a default', () => {
  expect(config.ios.bundleIdentifier).toBe('com.example.agency');
  expect(config.android.package).toBe('com.callega.app');
});

test('routes are typed and have no sitemap', () => {
  expect(config.experiments.typedRoutes).toBe(true);
  expect(config.extra.router.sitemap).toBe(false);
});

test.each([...new Set(configJson.match(/\.\/assets\/[^"]+/g))])('%s exists', (assetPath) => {
  expect(existsSync(path.join(APP_DIRECTORY, assetPath))).toBe(true);
});

describe('iOS', () => {
  test('is Callega 1.0.0 and follows the system theme', () => {
    expect(ios.infoPlist).toMatchObject({
      CFBundleDisplayName: 'Callega',
      CFBundleShortVersionString: '1.0.0',
      UIUserInterfaceStyle: 'Automatic',
    });
  });

  test('runs calls in the background', () => {
    expect(ios.infoPlist.UIBackgroundModes.toSorted()).toEqual(['audio', 'voip']);
  });

  test('is entitled to push', () => {
    expect(ios.entitlements).toHaveProperty('aps-environment');
  });

  test('explains the microphone to a recruiter', () => {
    expect(ios.infoPlist.NSMicrophoneUsageDescription).toContain('candidates and clients');
  });

  test('has the camera text that App Store Connect requires for WebRTC', () => {
    expect(ios.infoPlist.NSCameraUsageDescription).toContain('voice calls only');
  });

  test('rings for as long as the gateway does', () => {
    expect(ios.infoPlist.ExpoCallKitTelecomIncomingCallTimeout * 1000).toBe(RING_TIMEOUT_MS);
  });
});

describe('Android', () => {
  const { manifest } = android.manifest;
  const [application] = manifest.application;
  const permissions = manifest['uses-permission'].map(({ $ }: ManifestElement) => $);

  test.each([
    'RECORD_AUDIO',
    'MODIFY_AUDIO_SETTINGS',
    'MANAGE_OWN_CALLS',
    'POST_NOTIFICATIONS',
    'USE_FULL_SCREEN_INTENT',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MICROPHONE',
    'FOREGROUND_SERVICE_PHONE_CALL',
    'WAKE_LOCK',
  ])('has the permission %s', (name) => {
    expect(permissions).toContainEqual({ 'android:name': `android.permission.${name}` });
  });

  test("removes the call library's camera permission", () => {
    expect(permissions).toContainEqual({
      'android:name': 'android.permission.CAMERA',
      'tools:node': 'remove',
    });
  });

  test('declares the foreground service that the local module implements', () => {
    const service = application.service.find(
      ({ $ }: ManifestElement) => $['android:foregroundServiceType'] === 'phoneCall|microphone',
    );
    const classPath = service.$['android:name'].replaceAll('.', '/');
    const sourcePath = `modules/call-foreground-service/android/src/main/java/${classPath}.kt`;

    expect(existsSync(path.join(APP_DIRECTORY, sourcePath))).toBe(true);
  });

  test.each([
    ['android.minSdkVersion', '26'],
    ['AsyncStorage_db_size_in_MB', '100'],
  ])('sets %s to %s', (key, value) => {
    expect(android.gradleProperties).toContainEqual({ type: 'property', key, value });
  });

  test('keeps the cache out of backups', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  test('stays in portrait', () => {
    expect(application.activity[0].$['android:screenOrientation']).toBe('portrait');
  });
});

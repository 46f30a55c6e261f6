import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { readFirebaseOptions } from './readFirebaseOptions';

beforeEach(() => {
  vi.stubEnv('EXPO_PUBLIC_FIREBASE_API_KEY', 'key');
  vi.stubEnv('EXPO_PUBLIC_FIREBASE_PROJECT_ID', ' project ');
  vi.stubEnv('EXPO_PUBLIC_FIREBASE_APP_ID', 'app');
});
afterEach(() => void vi.unstubAllEnvs());

test('returns the trimmed settings', () => {
  expect(readFirebaseOptions()).toEqual({ apiKey: 'key', projectId: 'project', appId: 'app' });
});

test.each([undefined, '', ' '])('names a setting whose value is %j', (value) => {
  vi.stubEnv('EXPO_PUBLIC_FIREBASE_APP_ID', value);

  expect(readFirebaseOptions).toThrow(/Missing setting.*EXPO_PUBLIC_FIREBASE_APP_ID/s);
});

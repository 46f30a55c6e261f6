import { beforeEach, expect, test, vi } from 'vitest';

import { createPermissionService } from './createPermissionService';

const { getPermissionsAsync, requestPermissionsAsync, addEventListener } = vi.hoisted(() => ({
  getPermissionsAsync: vi.fn(),
  requestPermissionsAsync: vi.fn(),
  addEventListener: vi.fn(),
}));
vi.mock('react-native', () => ({ AppState: { addEventListener } }));
vi.mock('expo-notifications', () => ({ getPermissionsAsync, requestPermissionsAsync }));
vi.mock('expo-audio', () => ({
  getRecordingPermissionsAsync: async () => ({ granted: true }),
  requestRecordingPermissionsAsync: () => Promise.reject(new Error('Unexpected prompt')),
}));

/** Android 13 reports this both before the first prompt and after one refusal. */
const ASKABLE = { status: 'denied', granted: false, canAskAgain: true };

beforeEach(() => {
  getPermissionsAsync.mockResolvedValue(ASKABLE);
  requestPermissionsAsync.mockResolvedValue(ASKABLE);
});

test('a permission is undetermined before its first prompt', async () => {
  expect(await createPermissionService().getStatus('notifications')).toBe('undetermined');
});

test('a permission is denied after a refusal', async () => {
  const service = createPermissionService();

  await service.requestPermission('notifications');

  expect(await service.getStatus('notifications')).toBe('denied');
});

test('a permission is denied when the platform allows no prompt', async () => {
  getPermissionsAsync.mockResolvedValue({ ...ASKABLE, canAskAgain: false });

  expect(await createPermissionService().getStatus('notifications')).toBe('denied');
});

test('a granted permission is not requested again', async () => {
  expect(await createPermissionService().requestPermission('microphone')).toBe('granted');
});

test('onChange runs after a request', async () => {
  const service = createPermissionService();
  const listener = vi.fn();
  service.onChange(listener);

  await service.requestPermission('notifications');

  expect(listener).toHaveBeenCalledOnce();
});

test('onChange runs on return to the foreground', () => {
  const listener = vi.fn();
  createPermissionService().onChange(listener);

  for (const state of ['background', 'active']) addEventListener.mock.lastCall?.[1](state);

  expect(listener).toHaveBeenCalledOnce();
});

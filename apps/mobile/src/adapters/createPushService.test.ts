import { afterEach, expect, test, vi } from 'vitest';

import { createPushService } from './createPushService';

const MISSED_CALL = { type: 'missedCall', callId: 'call-1' };

const notifications = vi.hoisted(() => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: vi.fn(),
  addPushTokenListener: vi.fn(),
  clearLastNotificationResponse: vi.fn(),
  getLastNotificationResponse: vi.fn<() => object | null>(() => null),
  setBadgeCountAsync: vi.fn(),
  setNotificationChannelAsync: vi.fn(),
  setNotificationHandler: vi.fn(),
}));
const callKit = vi.hoisted(() => ({
  addVoIPPushTokenUpdatedListener: vi.fn(),
  getActiveCallSession: vi.fn(),
  getVoIPPushToken: vi.fn(),
  registerVoIPPush: vi.fn(),
}));
vi.mock('expo-notifications', () => notifications);
vi.mock('expo-callkit-telecom', () => callKit);
vi.mock('react-native', () => ({ Platform: { OS: 'android' } }));

afterEach(() => void vi.resetAllMocks());

function createResponse(data: object) {
  return { notification: { request: { content: { data } } } };
}

test('creates the Android channel that Functions sends to', () => {
  createPushService();

  expect(notifications.setNotificationChannelAsync.mock.lastCall?.[0]).toBe('default');
});

test.each([
  [null, null],
  [{ token: 'call-token' }, 'call-token'],
])('register maps the native token %j to %j', async (nativeToken, expected) => {
  callKit.getVoIPPushToken.mockReturnValue(nativeToken);

  expect(await createPushService().register()).toBe(expected);
});

test('onTokenChange ignores the event that repeats an unchanged token', () => {
  const listener = vi.fn();
  createPushService().onTokenChange(listener);
  const reportToken = notifications.addPushTokenListener.mock.lastCall?.[0];

  for (const data of ['first', 'first', 'second']) reportToken({ data });

  expect(listener).toHaveBeenCalledTimes(2);
});

test('onMessage consumes the tap that launched the app', () => {
  notifications.getLastNotificationResponse.mockReturnValue(createResponse(MISSED_CALL));
  const handler = vi.fn();

  createPushService().onMessage(handler);

  expect(handler).toHaveBeenCalledExactlyOnceWith(MISSED_CALL);
  expect(notifications.clearLastNotificationResponse).toHaveBeenCalledOnce();
});

test('onMessage delivers only taps with known data', () => {
  const handler = vi.fn();
  createPushService().onMessage(handler);
  const reportTap = notifications.addNotificationResponseReceivedListener.mock.lastCall?.[0];

  for (const data of [{ type: 'unknown' }, MISSED_CALL]) reportTap(createResponse(data));

  expect(handler).toHaveBeenCalledExactlyOnceWith(MISSED_CALL);
});

test("an empty badge does not dismiss a live call's notification", async () => {
  callKit.getActiveCallSession.mockResolvedValue({ status: 'ringing' });

  await createPushService().setBadge(0);

  expect(notifications.setBadgeCountAsync).not.toHaveBeenCalled();
});

import { FirebaseMessagingError, MessagingClientErrorCode } from 'firebase-admin/messaging';
import { describe, expect, test, vi } from 'vitest';

import { createApnsPushSender } from './createApnsPushSender';
import { createFcmPushSender } from './createFcmPushSender';
import { createIncomingCallEvent } from './createIncomingCallEvent';

const NOTIFICATION = {
  title: 'Missed call',
  body: 'Zoë Özdemir',
  badgeCount: 0,
  data: { type: 'missedCall', callId: 'call-1' },
} as const;

const CALL = { orgId: 'org-1', callId: 'call-1', remoteNumber: '+31612345678', displayName: 'Zoë' };

const EXPECTED_CALL_EVENT = {
  eventId: 'call-1',
  serverCallId: 'call-1',
  hasVideo: false,
  caller: { id: '+31612345678', displayName: 'Zoë' },
  metadata: { orgId: 'org-1' },
};

test('gives a withheld number a caller id', () => {
  const { caller } = createIncomingCallEvent({ ...CALL, remoteNumber: null });

  expect(caller.id).toBe('anonymous');
});

describe('APNs', () => {
  const target = { platform: 'ios', token: 'token-1' } as const;

  function createSender(failures: object[] = []) {
    const send = vi.fn().mockResolvedValue({ failed: failures });

    function getRequest() {
      const [notification, token] = send.mock.lastCall ?? [];
      return { token, headers: notification.headers(), body: JSON.parse(notification.compile()) };
    }

    return { ...createApnsPushSender({ send }, 'com.example.callega'), getRequest };
  }

  test('sends an alert with its data under the key that expo-notifications reads', async () => {
    const sender = createSender();

    expect(await sender.sendNotification(target, NOTIFICATION)).toBe('sent');
    expect(sender.getRequest()).toEqual({
      token: 'token-1',
      headers: {
        'apns-topic': 'com.example.callega',
        'apns-push-type': 'alert',
        'apns-priority': 10,
      },
      body: {
        aps: { alert: { title: 'Missed call', body: 'Zoë Özdemir' }, badge: 0, sound: 'default' },
        body: NOTIFICATION.data,
      },
    });
  });

  test('sends a call as a VoIP push that is never stored', async () => {
    const sender = createSender();

    await sender.sendIncomingCall(target, CALL);

    expect(sender.getRequest()).toEqual({
      token: 'token-1',
      headers: {
        'apns-topic': 'com.example.callega.voip',
        'apns-push-type': 'voip',
        'apns-priority': 10,
        'apns-expiration': 0,
      },
      body: { incomingCall: EXPECTED_CALL_EVENT },
    });
  });

  test('reports an unregistered token as stale', async () => {
    const sender = createSender([{ status: 410, response: { reason: 'Unregistered' } }]);

    expect(await sender.sendIncomingCall(target, CALL)).toBe('staleToken');
  });

  test.each([
    ['400 BadDeviceToken', { status: 400, response: { reason: 'BadDeviceToken' } }],
    ['timeout', { error: new Error('timeout') }],
  ])('rejects on %s', async (message, failure) => {
    await expect(createSender([failure]).sendIncomingCall(target, CALL)).rejects.toThrow(message);
  });
});

describe('FCM', () => {
  const target = { platform: 'android', token: 'token-1' } as const;

  function createFailingSender(errorInfo: object) {
    const send = vi.fn().mockRejectedValue(new FirebaseMessagingError(errorInfo));
    return createFcmPushSender({ send });
  }

  test('sends a notification in the data keys that expo-notifications reads', async () => {
    const send = vi.fn();

    expect(await createFcmPushSender({ send }).sendNotification(target, NOTIFICATION)).toBe('sent');
    expect(send).toHaveBeenCalledExactlyOnceWith({
      token: 'token-1',
      android: { priority: 'high' },
      data: {
        title: 'Missed call',
        message: 'Zoë Özdemir',
        body: '{"type":"missedCall","callId":"call-1"}',
        badge: '0',
        channelId: 'default',
      },
    });
  });

  test('sends a call as a high-priority data message that is never stored', async () => {
    const send = vi.fn();

    await createFcmPushSender({ send }).sendIncomingCall(target, CALL);

    expect(send).toHaveBeenCalledExactlyOnceWith({
      token: 'token-1',
      android: { priority: 'high', ttl: 0 },
      data: { messageType: 'incomingCall', incomingCall: JSON.stringify(EXPECTED_CALL_EVENT) },
    });
  });

  test('reports an unregistered token as stale', async () => {
    const sender = createFailingSender(MessagingClientErrorCode.REGISTRATION_TOKEN_NOT_REGISTERED);

    expect(await sender.sendIncomingCall(target, CALL)).toBe('staleToken');
  });

  test('rejects when FCM is unavailable', async () => {
    const sender = createFailingSender(MessagingClientErrorCode.SERVER_UNAVAILABLE);

    await expect(sender.sendIncomingCall(target, CALL)).rejects.toThrow(FirebaseMessagingError);
  });
});

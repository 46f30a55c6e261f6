import apn from '@parse/node-apn';
import type { App } from 'firebase-admin/app';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';

import { createPlatformPushSender } from './createPlatformPushSender';

const { sendToApns, sendToFcm } = vi.hoisted(() => ({
  sendToApns: vi.fn().mockResolvedValue({ failed: [] }),
  sendToFcm: vi.fn(),
}));

vi.mock('firebase-admin/messaging', () => ({ getMessaging: () => ({ send: sendToFcm }) }));
vi.mock('@parse/node-apn', () => {
  class FakeProvider {
    send = sendToApns;
  }
  return { default: { Provider: vi.fn(FakeProvider), Notification: vi.fn() } };
});

beforeEach(() => {
  vi.clearAllMocks();
});

const TOKEN = { key: 'key', keyId: 'key-id', teamId: 'team-id' };
const CALL = {
  orgId: 'org-1',
  callId: 'call-1',
  remoteNumber: null,
  displayName: 'Private number',
};

function createSender() {
  return createPlatformPushSender({} as App, { token: TOKEN, bundleId: 'app', isProduction: true });
}

test.each([
  { platform: 'ios', expectedClient: sendToApns, otherClient: sendToFcm },
  { platform: 'android', expectedClient: sendToFcm, otherClient: sendToApns },
] as const)(
  'selects the push service of $platform',
  async ({ platform, expectedClient, otherClient }) => {
    await createSender().sendIncomingCall({ platform, token: 'token-1' }, CALL);

    expect(expectedClient).toHaveBeenCalledOnce();
    expect(otherClient).not.toHaveBeenCalled();
  },
);

test('creates one APNs provider for concurrent pushes', async () => {
  const sender = createSender();

  await Promise.all(
    ['token-1', 'token-2'].map((token) =>
      sender.sendIncomingCall({ platform: 'ios', token }, CALL),
    ),
  );

  expect(apn.Provider).toHaveBeenCalledExactlyOnceWith({ token: TOKEN, production: true });
});

test('rejects when the push service has not responded after 5 s', async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  sendToFcm.mockReturnValueOnce(new Promise(() => undefined));
  const onRejected = vi.fn();

  createSender()
    .sendIncomingCall({ platform: 'android', token: 'token-1' }, CALL)
    .catch(onRejected);
  await vi.advanceTimersByTimeAsync(5000);

  expect(onRejected).toHaveBeenCalledWith(new Error('The android push timed out after 5000 ms'));
});

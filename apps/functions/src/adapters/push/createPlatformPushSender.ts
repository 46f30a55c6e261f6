import type { DevicePlatform } from '@callega/core/documents';
import type { App } from 'firebase-admin/app';

import type { PushResult, PushSender } from '../../services/PushSender';

/** The gateway waits 10 s for `incomingCall`, and an open app rings without the push. */
const TIMEOUT_MS = 5000;

interface ApnsSettings {
  /** `key` is the content of the .p8 file. */
  token: { key: string; keyId: string; teamId: string };
  bundleId: string;
  isProduction: boolean;
}

async function loadApnsSender({
  token,
  bundleId,
  isProduction,
}: ApnsSettings): Promise<PushSender> {
  const { default: apn } = await import('@parse/node-apn');
  const { createApnsPushSender } = await import('./createApnsPushSender');
  return createApnsPushSender(new apn.Provider({ token, production: isProduction }), bundleId);
}

async function loadFcmSender(app: App): Promise<PushSender> {
  const { getMessaging } = await import('firebase-admin/messaging');
  const { createFcmPushSender } = await import('./createFcmPushSender');
  return createFcmPushSender(getMessaging(app));
}

function applyTimeout(platform: DevicePlatform, result: Promise<PushResult>): Promise<PushResult> {
  return new Promise((resolve, reject) => {
    const message = `The ${platform} push timed out after ${TIMEOUT_MS} ms`;
    const timer = setTimeout(() => reject(new Error(message)), TIMEOUT_MS);
    result.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Sends through APNs or FCM. Each client is loaded on first use and keeps its connection. */
export function createPlatformPushSender(app: App, apnsSettings: ApnsSettings): PushSender {
  const senders: Partial<Record<DevicePlatform, Promise<PushSender>>> = {};

  function sendPush(
    platform: DevicePlatform,
    sendRequest: (sender: PushSender) => Promise<PushResult>,
  ): Promise<PushResult> {
    senders[platform] ??= platform === 'ios' ? loadApnsSender(apnsSettings) : loadFcmSender(app);
    return applyTimeout(platform, senders[platform].then(sendRequest));
  }

  return {
    sendNotification: (target, notification) =>
      sendPush(target.platform, (sender) => sender.sendNotification(target, notification)),
    sendIncomingCall: (target, call) =>
      sendPush(target.platform, (sender) => sender.sendIncomingCall(target, call)),
  };
}

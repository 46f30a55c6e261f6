import type { DevicePlatform } from '@callega/core/documents';
import type { App } from 'firebase-admin/app';

import type { PushSender } from '../../services/PushSender';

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

/** Sends through APNs or FCM. Each client is loaded on first use and keeps its connection. */
export function createPlatformPushSender(app: App, apnsSettings: ApnsSettings): PushSender {
  const senders: Partial<Record<DevicePlatform, Promise<PushSender>>> = {};

  function getSender(platform: DevicePlatform): Promise<PushSender> {
    senders[platform] ??= platform === 'ios' ? loadApnsSender(apnsSettings) : loadFcmSender(app);
    return senders[platform];
  }

  return {
    async sendNotification(target, notification) {
      const sender = await getSender(target.platform);
      return sender.sendNotification(target, notification);
    },
    async sendIncomingCall(target, call) {
      const sender = await getSender(target.platform);
      return sender.sendIncomingCall(target, call);
    },
  };
}

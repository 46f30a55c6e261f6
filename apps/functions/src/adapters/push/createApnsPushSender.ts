import apn from '@parse/node-apn';

import type { PushResult, PushSender } from '../../services/PushSender';
import { createIncomingCallEvent } from './createIncomingCallEvent';

/** BadDeviceToken (400) is not treated as stale, because a wrong APNs environment causes it too. */
const STALE_TOKEN_STATUS = 410;

export function createApnsPushSender(
  provider: Pick<apn.Provider, 'send'>,
  bundleId: string,
): PushSender {
  async function sendPush(token: string, notification: apn.Notification): Promise<PushResult> {
    const [failure] = (await provider.send(notification, token)).failed;
    if (failure === undefined) return 'sent';
    if (failure.status === STALE_TOKEN_STATUS) return 'staleToken';
    throw failure.error ?? new Error(`APNs returned ${failure.status} ${failure.response?.reason}`);
  }

  return {
    sendNotification({ token }, { title, body, badgeCount, data }) {
      const notification = new apn.Notification({
        topic: bundleId,
        pushType: 'alert',
        alert: { title, body },
        badge: badgeCount,
        sound: 'default',
        // expo-notifications reads a remote notification's data from the key `body`.
        payload: { body: data },
      });
      return sendPush(token, notification);
    },

    sendIncomingCall({ token }, call) {
      const notification = new apn.Notification({
        topic: `${bundleId}.voip`,
        pushType: 'voip',
        // A stored push would ring the phone after the call has ended.
        expiry: 0,
        payload: { incomingCall: createIncomingCallEvent(call) },
      });
      return sendPush(token, notification);
    },
  };
}

import { FirebaseMessagingError, type Message, type Messaging } from 'firebase-admin/messaging';

import type { PushResult, PushSender } from '../../services/PushSender';
import { createIncomingCallEvent } from './createIncomingCallEvent';

const STALE_TOKEN_CODE = 'messaging/registration-token-not-registered';

/** Sends data messages only: Android passes those to the app's code even when it is not running. */
export function createFcmPushSender(messaging: Pick<Messaging, 'send'>): PushSender {
  async function sendPush(message: Message): Promise<PushResult> {
    try {
      await messaging.send(message);
      return 'sent';
    } catch (error) {
      if (error instanceof FirebaseMessagingError && error.code === STALE_TOKEN_CODE) {
        return 'staleToken';
      }
      throw error;
    }
  }

  return {
    sendNotification: ({ token }, { title, body, badgeCount, data }) =>
      sendPush({
        token,
        android: { priority: 'high' },
        // expo-notifications shows `message` as the text and parses `body` as the data.
        data: {
          title,
          message: body,
          body: JSON.stringify(data),
          badge: String(badgeCount),
          channelId: 'default',
        },
      }),

    sendIncomingCall: ({ token }, call) =>
      sendPush({
        token,
        // A stored push would ring the phone after the call has ended.
        android: { priority: 'high', ttl: 0 },
        data: {
          messageType: 'incomingCall',
          incomingCall: JSON.stringify(createIncomingCallEvent(call)),
        },
      }),
  };
}

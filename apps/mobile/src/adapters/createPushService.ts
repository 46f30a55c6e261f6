import { type NotificationData, notificationDataSchema } from '@callega/core/api';
import {
  addVoIPPushTokenUpdatedListener,
  getActiveCallSession,
  getVoIPPushToken,
  registerVoIPPush,
} from 'expo-callkit-telecom';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { PushService } from '../services/PushService';
import type { Unsubscribe } from '../services/Unsubscribe';
import { Emitter } from './Emitter';
import { limitDuration } from './limitDuration';

/** The channel that Functions names in each Android notification. */
const ANDROID_CHANNEL_ID = 'default';
/** iOS never answers a token request while APNs is unreachable. */
const TOKEN_TIMEOUT_MS = 20_000;

function configurePresentation(): void {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      // The open app sets the badge from its own data.
      shouldSetBadge: false,
    }),
  });
  if (Platform.OS !== 'android') return;
  void Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'Missed calls and results',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function onMessage(handler: (data: NotificationData) => void): Unsubscribe {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    if (response === null) return;
    // The next subscriber would otherwise receive this tap again.
    Notifications.clearLastNotificationResponse();
    const { data } = notificationDataSchema.safeParse(response.notification.request.content.data);
    if (data !== undefined) handler(data);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  handleResponse(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}

/** Uses the platforms' own tokens: APNs and PushKit on iOS, FCM on Android. */
export function createPushService(): PushService {
  const tokenChanges = new Emitter();
  let notificationToken: string | null = null;

  configurePresentation();
  addVoIPPushTokenUpdatedListener(() => tokenChanges.emit());
  // Each token request fires this listener too, which would loop without the comparison.
  Notifications.addPushTokenListener(({ data }) => {
    if (data === notificationToken) return;
    notificationToken = data;
    tokenChanges.emit();
  });

  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    onMessage,
    onTokenChange: (listener) => tokenChanges.subscribe(listener),

    async register() {
      registerVoIPPush();
      return getVoIPPushToken()?.token ?? null;
    },

    async getNotificationToken() {
      const request = Notifications.getDevicePushTokenAsync();
      return (await limitDuration(request, TOKEN_TIMEOUT_MS, 'Push token request')).data;
    },

    async setBadge(count) {
      // On Android a count of 0 dismisses every notification, including that of a live call.
      if (count === 0 && Platform.OS === 'android' && (await getActiveCallSession())) return;
      await Notifications.setBadgeCountAsync(count);
    },
  };
}

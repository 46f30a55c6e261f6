import type { NotificationData } from '@callega/core/api';
import { Emitter } from '@callega/mobile/src/adapters/Emitter';
import type { PushService } from '@callega/mobile/src/services/PushService';
import type { Unsubscribe } from '@callega/mobile/src/services/Unsubscribe';

import type { DevNotification } from '../../shared/devApi';
import type { DeviceSettingsStore } from './deviceSettings';

export class FakePushService implements PushService {
  readonly platform = 'android';
  /** Emits each notification that a phone would show. */
  readonly notifications = new Emitter<DevNotification>();
  badgeCount = 0;
  private readonly taps = new Emitter<NotificationData>();

  constructor(private readonly deviceSettings: DeviceSettingsStore) {}

  async register(): Promise<string> {
    return this.deviceSettings.getState().pushToken;
  }

  getNotificationToken(): Promise<string> {
    return this.register();
  }

  onTokenChange(listener: () => void): Unsubscribe {
    return this.deviceSettings.subscribe(({ pushToken }, previous) => {
      if (pushToken !== previous.pushToken) listener();
    });
  }

  onMessage(handler: (data: NotificationData) => void): Unsubscribe {
    return this.taps.subscribe(handler);
  }

  async setBadge(count: number): Promise<void> {
    this.badgeCount = count;
  }

  receiveNotification(token: string, notification: DevNotification): void {
    const { pushToken, isOnline, notifications } = this.deviceSettings.getState();
    if (token !== pushToken || !isOnline || notifications !== 'granted') return;
    this.badgeCount = notification.badgeCount;
    this.notifications.emit(notification);
  }

  tapNotification(data: NotificationData): void {
    this.taps.emit(data);
  }
}

import type { NotificationData } from '@callega/core/api';
import type { DevicePlatform } from '@callega/core/documents';

import type { Unsubscribe } from './Unsubscribe';

export interface PushService {
  platform: DevicePlatform;
  /** Registers for call pushes and returns the `deviceCallToken`, or null if there is none yet. */
  register(): Promise<string | null>;
  getNotificationToken(): Promise<string | null>;
  /** `listener` runs when the platform issues or replaces either token. */
  onTokenChange(listener: () => void): Unsubscribe;
  /** `handler` receives each notification that the user taps, including one that starts the app. */
  onMessage(handler: (data: NotificationData) => void): Unsubscribe;
  setBadge(count: number): Promise<void>;
}

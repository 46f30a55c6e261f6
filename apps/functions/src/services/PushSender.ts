import type { NotificationData } from '@callega/core/api';
import type { DevicePlatform } from '@callega/core/documents';

export interface PushTarget {
  platform: DevicePlatform;
  token: string;
}

export interface PushNotification {
  title: string;
  body: string;
  badgeCount: number;
  data: NotificationData;
}

export interface IncomingCallPush {
  orgId: string;
  callId: string;
  remoteNumber: string | null;
  displayName: string;
}

export type PushResult = 'sent' | 'staleToken';

export interface PushSender {
  sendNotification(target: PushTarget, notification: PushNotification): Promise<PushResult>;
  /** Opens the native call screen, also when the app is not running. */
  sendIncomingCall(target: PushTarget, call: IncomingCallPush): Promise<PushResult>;
}

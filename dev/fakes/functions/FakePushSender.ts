import type {
  PushNotification,
  PushResult,
  PushSender,
  PushTarget,
} from '@callega/functions/src/services/PushSender';

import type { DevClient } from '../../shared/devClient';

export class FakePushSender implements PushSender {
  constructor(private readonly devClient: DevClient) {}

  async sendNotification(target: PushTarget, notification: PushNotification): Promise<PushResult> {
    await this.devClient.relayNotification({ token: target.token, notification });
    return 'sent';
  }

  /** The telephony simulator rings every running app itself, and a closed one cannot be woken. */
  async sendIncomingCall(): Promise<PushResult> {
    return 'sent';
  }
}

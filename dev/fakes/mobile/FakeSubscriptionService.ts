import type { SubscriptionService } from '@callega/mobile/src/services/SubscriptionService';

import type { DevClient } from '../../shared/devClient';
import type { DeviceSettingsStore } from './deviceSettings';

/** Returns the value that was last set with `devClient.updateOrganization`. */
export class FakeSubscriptionService implements SubscriptionService {
  constructor(
    private readonly devClient: DevClient,
    private readonly deviceSettings: DeviceSettingsStore,
  ) {}

  async getStatus(orgId: string): Promise<{ active: boolean }> {
    const { isOnline, isSubscriptionCheckFailing } = this.deviceSettings.getState();
    if (!isOnline) throw new Error('getStatus failed because isOnline is false');
    if (isSubscriptionCheckFailing) {
      throw new Error('getStatus failed because isSubscriptionCheckFailing is true');
    }
    const organization = await this.devClient.getOrganization({ orgId });
    return { active: organization.subscriptionActive };
  }
}

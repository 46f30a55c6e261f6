import type { NetworkService } from '@callega/mobile/src/services/NetworkService';
import type { Unsubscribe } from '@callega/mobile/src/services/Unsubscribe';

import type { DeviceSettingsStore } from './deviceSettings';

export class FakeNetworkService implements NetworkService {
  constructor(private readonly deviceSettings: DeviceSettingsStore) {}

  isOnline(): boolean {
    return this.deviceSettings.getState().isOnline;
  }

  onChange(listener: (isOnline: boolean) => void): Unsubscribe {
    return this.deviceSettings.subscribe(({ isOnline }, previous) => {
      if (isOnline !== previous.isOnline) listener(isOnline);
    });
  }
}

import { Emitter } from '@callega/mobile/src/adapters/Emitter';
import type {
  PermissionName,
  PermissionService,
  PermissionStatus,
} from '@callega/mobile/src/services/PermissionService';
import type { Unsubscribe } from '@callega/mobile/src/services/Unsubscribe';

import type { DeviceSettingsStore } from './deviceSettings';

export class FakePermissionService implements PermissionService {
  /** The dev controls take the place of the system settings. */
  readonly systemSettingsRequests = new Emitter<void>();

  constructor(private readonly deviceSettings: DeviceSettingsStore) {}

  async getStatus(name: PermissionName): Promise<PermissionStatus> {
    return this.deviceSettings.getState()[name];
  }

  /** The simulated user accepts the prompt, which a phone shows only while undetermined. */
  async requestPermission(name: PermissionName): Promise<PermissionStatus> {
    if ((await this.getStatus(name)) === 'undetermined') {
      this.deviceSettings.setState({ [name]: 'granted' });
    }
    return this.getStatus(name);
  }

  onChange(listener: () => void): Unsubscribe {
    return this.deviceSettings.subscribe(() => listener());
  }

  async openSystemSettings(): Promise<void> {
    this.systemSettingsRequests.emit();
  }
}

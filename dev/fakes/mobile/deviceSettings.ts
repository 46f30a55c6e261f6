import type { KeyValueStorage } from '@callega/mobile/src/services/KeyValueStorage';
import type { PermissionStatus } from '@callega/mobile/src/services/PermissionService';
import { createStore, type StoreApi } from 'zustand/vanilla';

const STORAGE_KEY = 'dev/deviceSettings';

/** The state of the simulated phone. Change it with `setState`. */
interface DeviceSettings {
  isOnline: boolean;
  microphone: PermissionStatus;
  notifications: PermissionStatus;
  isSubscriptionCheckFailing: boolean;
  pushToken: string;
}

export type DeviceSettingsStore = StoreApi<DeviceSettings>;

/** The settings are kept in `storage`, so airplane mode outlasts a restart of the app. */
export async function loadDeviceSettings(storage: KeyValueStorage): Promise<DeviceSettingsStore> {
  const savedJson = await storage.getItem(STORAGE_KEY);
  const store = createStore<DeviceSettings>(() => ({
    isOnline: true,
    microphone: 'granted',
    notifications: 'granted',
    isSubscriptionCheckFailing: false,
    pushToken: `dev-${Math.random().toString(36).slice(2)}`,
    ...(JSON.parse(savedJson ?? '{}') as Partial<DeviceSettings>),
  }));

  function saveSettings(): Promise<void> {
    return storage.setItem(STORAGE_KEY, JSON.stringify(store.getState()));
  }
  await saveSettings();
  store.subscribe(() => void saveSettings());
  return store;
}

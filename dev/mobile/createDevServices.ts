import type { KeyValueStorage } from '@callega/mobile/src/services/KeyValueStorage';
import type { Services } from '@callega/mobile/src/services/Services';

import { type DeviceSettingsStore, loadDeviceSettings } from '../fakes/mobile/deviceSettings';
import { FakeCallService } from '../fakes/mobile/FakeCallService';
import { FakeClock } from '../fakes/mobile/FakeClock';
import { FakeNetworkService } from '../fakes/mobile/FakeNetworkService';
import { FakePermissionService } from '../fakes/mobile/FakePermissionService';
import { FakePushService } from '../fakes/mobile/FakePushService';
import { FakeSubscriptionService } from '../fakes/mobile/FakeSubscriptionService';
import { pollDevEvents } from '../fakes/mobile/pollDevEvents';
import { createDevClient, type DevClient } from '../shared/devClient';
import { connectEmulators, type EmulatorConnectionOptions } from './connectEmulators';

const DATASET_ID_KEY = 'dev/datasetId';

type DevServicesOptions = EmulatorConnectionOptions & Pick<Services, 'storage' | 'DateTimePicker'>;

/** The app's services, plus the controls of the fakes behind them. */
export interface DevServices extends Services {
  clock: FakeClock;
  callService: FakeCallService;
  pushService: FakePushService;
  permissionService: FakePermissionService;
  deviceSettings: DeviceSettingsStore;
  devClient: DevClient;
  dispose(): Promise<void>;
}

/** Removes the session and the cache when they belong to data that `dev:reset` has deleted. */
async function clearStaleStorage(storage: KeyValueStorage, datasetId: string): Promise<void> {
  const storedDatasetId = await storage.getItem(DATASET_ID_KEY);
  if (storedDatasetId === datasetId) return;
  if (storedDatasetId !== null) await storage.multiRemove(await storage.getAllKeys());
  await storage.setItem(DATASET_ID_KEY, datasetId);
}

/** Rejects when the dev server cannot be reached. */
export async function createDevServices(options: DevServicesOptions): Promise<DevServices> {
  const { storage, DateTimePicker } = options;
  const devClient = createDevClient(options);
  const status = await devClient.getStatus({});
  await clearStaleStorage(storage, status.datasetId);

  const deviceSettings = await loadDeviceSettings(storage);
  const networkService = new FakeNetworkService(deviceSettings);
  const { setOnline, disconnect, ...firebaseServices } = connectEmulators(options);
  if (!networkService.isOnline()) await setOnline(false);
  const unsubscribeNetwork = networkService.onChange((isOnline) => void setOnline(isOnline));

  const clock = new FakeClock(status.clockOffsetMs);
  const callService = new FakeCallService(devClient, networkService);
  const pushService = new FakePushService(deviceSettings);
  const stopPolling = pollDevEvents(devClient, status.cursor, (event) => {
    if (event.type === 'clock') clock.offsetMs = event.offsetMs;
    if (event.type === 'call') callService.receiveEvent(event.userIds, event.callEvent);
    if (event.type === 'notification') {
      pushService.receiveNotification(event.token, event.notification);
    }
  });

  return {
    ...firebaseServices,
    storage,
    DateTimePicker,
    clock,
    callService,
    pushService,
    networkService,
    permissionService: new FakePermissionService(deviceSettings),
    subscriptionService: new FakeSubscriptionService(devClient, deviceSettings),
    deviceSettings,
    devClient,
    dispose() {
      stopPolling();
      unsubscribeNetwork();
      return disconnect();
    },
  };
}

import type { PermissionResponse } from 'expo';
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';
import { Linking } from 'react-native';

import type {
  PermissionName,
  PermissionService,
  PermissionStatus,
} from '../services/PermissionService';
import { Emitter } from './Emitter';
import { onForeground } from './onForeground';

interface PermissionApi {
  get(): Promise<PermissionResponse>;
  request(): Promise<PermissionResponse>;
}

const PERMISSION_APIS: Record<PermissionName, PermissionApi> = {
  microphone: { get: getRecordingPermissionsAsync, request: requestRecordingPermissionsAsync },
  notifications: { get: getPermissionsAsync, request: requestPermissionsAsync },
};

export function createPermissionService(): PermissionService {
  const changes = new Emitter();
  const requestedNames = new Set<PermissionName>();
  onForeground(() => changes.emit());

  async function getStatus(name: PermissionName): Promise<PermissionStatus> {
    // `status` is unusable: Android 13 reports notifications as denied before the first prompt.
    const { granted, canAskAgain } = await PERMISSION_APIS[name].get();
    if (granted) return 'granted';
    return canAskAgain && !requestedNames.has(name) ? 'undetermined' : 'denied';
  }

  return {
    getStatus,

    async requestPermission(name) {
      if ((await getStatus(name)) === 'granted') return 'granted';
      const { granted } = await PERMISSION_APIS[name].request();
      requestedNames.add(name);
      changes.emit();
      return granted ? 'granted' : 'denied';
    },

    onChange: (listener) => changes.subscribe(listener),
    openSystemSettings: () => Linking.openSettings(),
  };
}

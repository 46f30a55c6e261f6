import { useEffect } from 'react';

import { showToast } from '../../components';
import { useServices } from '../../services/ServicesContext';
import { useIsOnline } from '../../services/useIsOnline';
import { useEdits, useMember } from '../../sync';
import { registerDeviceTokens } from './deviceTokens';

/** Asks for the permissions that incoming calls need, and stores this device's push tokens. */
export function usePushRegistration(): void {
  const services = useServices();
  const { permissionService, pushService } = services;
  // The release of an earlier sign-out can reach the server after this sign-in.
  const isRegistered = useMember().user.deviceCallToken !== null;
  const { savePushTokens } = useEdits();
  const isOnline = useIsOnline();

  useEffect(() => {
    // A call answered on the lock screen cannot show the microphone prompt.
    async function requestUndeterminedPermissions(): Promise<void> {
      for (const name of ['notifications', 'microphone'] as const) {
        const status = await permissionService.getStatus(name);
        if (status === 'undetermined') await permissionService.requestPermission(name);
      }
    }
    void requestUndeterminedPermissions();
  }, [permissionService]);

  useEffect(() => {
    if (!isOnline) return;

    async function registerDevice(): Promise<void> {
      try {
        await savePushTokens(await registerDeviceTokens(services));
      } catch {
        showToast('Incoming calls may not ring on this phone.', {
          label: 'Retry',
          onPress: registerDevice,
        });
      }
    }
    void registerDevice();
    return pushService.onTokenChange(registerDevice);
  }, [isOnline, isRegistered, pushService, savePushTokens, services]);
}

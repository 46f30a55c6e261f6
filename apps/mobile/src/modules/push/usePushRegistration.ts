import { useEffect } from 'react';

import { showToast } from '../../components';
import { useServices } from '../../services/ServicesContext';
import { useIsOnline } from '../../services/useIsOnline';
import { useEdits } from '../../sync';

/** Asks for the permissions that incoming calls need, and stores this device's push tokens. */
export function usePushRegistration(): void {
  const { permissionService, pushService } = useServices();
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
        const deviceCallToken = await pushService.register();
        const notificationToken = await pushService.getNotificationToken();
        await savePushTokens({
          deviceCallToken,
          notificationToken,
          platform: pushService.platform,
        });
      } catch {
        showToast('Incoming calls may not ring on this phone.', {
          label: 'Retry',
          onPress: registerDevice,
        });
      }
    }
    void registerDevice();
    return pushService.onTokenChange(registerDevice);
  }, [isOnline, pushService, savePushTokens]);
}

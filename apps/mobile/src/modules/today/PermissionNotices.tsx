import type { ReactElement } from 'react';

import { Notice } from '../../components';
import { usePermissionStatus } from '../../hooks/usePermissionStatus';
import { useServices } from '../../services/ServicesContext';

export function PermissionNotices(): ReactElement {
  const { permissionService } = useServices();
  const microphoneStatus = usePermissionStatus('microphone');
  const notificationStatus = usePermissionStatus('notifications');
  const openSettings = {
    label: 'Open settings',
    onPress: () => permissionService.openSystemSettings(),
  };
  return (
    <>
      {microphoneStatus === 'denied' && (
        <Notice
          icon="microphoneOff"
          title="Microphone is off"
          message="You cannot make or take calls."
          action={openSettings}
        />
      )}
      {notificationStatus === 'denied' && (
        <Notice
          icon="notificationsOff"
          title="Notifications are off"
          message="Incoming calls may be missed."
          action={openSettings}
        />
      )}
    </>
  );
}

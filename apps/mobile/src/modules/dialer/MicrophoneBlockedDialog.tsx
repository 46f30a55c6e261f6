import type { ReactElement } from 'react';

import { ConfirmDialog } from '../../components';
import { useServices } from '../../services/ServicesContext';
import { useCallController, useLiveCallState } from './CallProvider';

export function MicrophoneBlockedDialog(): ReactElement | null {
  const { permissionService } = useServices();
  const { dismissMicrophoneDialog } = useCallController();
  const isMicrophoneBlocked = useLiveCallState((state) => state.isMicrophoneBlocked);

  if (!isMicrophoneBlocked) return null;
  return (
    <ConfirmDialog
      icon="microphoneOff"
      title="Microphone is off"
      message="You cannot make or take calls until you allow Callega to use the microphone."
      confirmLabel="Open settings"
      cancelLabel="Not now"
      onConfirm={() => {
        dismissMicrophoneDialog();
        void permissionService.openSystemSettings();
      }}
      onCancel={dismissMicrophoneDialog}
    />
  );
}

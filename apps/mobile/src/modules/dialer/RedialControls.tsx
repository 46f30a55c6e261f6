import type { Contact } from '@callega/core/documents';
import type { ReactElement } from 'react';

import { CallControl, CallControlRow } from './CallControl';
import { useCallController } from './CallProvider';
import type { CurrentCall } from './callState';
import { usePlaceCall } from './usePlaceCall';

interface RedialControlsProps {
  /** A call that ended without being answered. */
  call: CurrentCall;
  contact: Contact | undefined;
}

export function RedialControls({ call, contact }: RedialControlsProps): ReactElement {
  const { dismissCall } = useCallController();
  const placeCall = usePlaceCall();
  const { direction, remoteNumber } = call;
  return (
    <CallControlRow>
      <CallControl label="Close" icon="close" weight="bold" onPress={dismissCall} />
      {direction === 'out' && remoteNumber !== null && (
        <CallControl
          label="Call again"
          icon="phone"
          tone="positive"
          onPress={() => placeCall(remoteNumber, contact)}
        />
      )}
    </CallControlRow>
  );
}

import type { Contact } from '@callega/core/documents';
import type { ReactElement } from 'react';

import { useServices } from '../../services/ServicesContext';
import { CallControl, CallControlRow } from './CallControl';
import { useCallController } from './CallProvider';
import type { CurrentCall } from './callState';
import { usePlaceCall } from './usePlaceCall';

interface CurrentCallControlsProps {
  call: CurrentCall;
  contact: Contact | undefined;
  isKeypadOpen: boolean;
  onToggleKeypad(): void;
}

export function CurrentCallControls({
  call,
  contact,
  isKeypadOpen,
  onToggleKeypad,
}: CurrentCallControlsProps): ReactElement {
  const { callService } = useServices();
  const { hangUp, dismissCall } = useCallController();
  const placeCall = usePlaceCall();
  const { phase, remoteNumber, isMuted, isSpeakerOn } = call;

  if (phase === 'ended' && call.answeredAt === null && call.endReason !== 'cancelled') {
    return (
      <CallControlRow>
        <CallControl label="Close" icon="down" onPress={dismissCall} />
        {call.direction === 'out' && remoteNumber !== null && (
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

  const hasAudio = phase === 'ringing' || phase === 'active' || phase === 'reconnecting';
  return (
    <>
      {!isKeypadOpen && (
        <CallControlRow>
          <CallControl
            label="Mute"
            icon="microphoneOff"
            isChecked={isMuted}
            isDisabled={!hasAudio}
            onPress={() => callService.mute(!isMuted)}
          />
          <CallControl
            label="Keypad"
            icon="keypad"
            isDisabled={phase !== 'active'}
            onPress={onToggleKeypad}
          />
          <CallControl
            label="Speaker"
            icon="speaker"
            isChecked={isSpeakerOn}
            isDisabled={!hasAudio}
            onPress={() => callService.setSpeaker(!isSpeakerOn)}
          />
        </CallControlRow>
      )}
      <CallControlRow>
        <CallControl
          label="Hang up"
          icon="hangUp"
          tone="negative"
          isDisabled={phase === 'ended'}
          onPress={hangUp}
        />
        {isKeypadOpen && (
          <CallControl
            label="Hide keypad"
            icon="keypad"
            tone="heroSelected"
            onPress={onToggleKeypad}
          />
        )}
      </CallControlRow>
    </>
  );
}

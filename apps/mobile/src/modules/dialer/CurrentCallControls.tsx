import type { ReactElement } from 'react';

import { useIsShort } from '../../hooks/useIsShort';
import { useServices } from '../../services/ServicesContext';
import { CallControl, CallControlRow } from './CallControl';
import { useCallController } from './CallProvider';
import type { CurrentCall } from './callState';

interface CurrentCallControlsProps {
  call: CurrentCall;
  isKeypadOpen: boolean;
  onToggleKeypad(): void;
}

function AudioControls({ call, onToggleKeypad }: CurrentCallControlsProps): ReactElement {
  const { callService } = useServices();
  const { phase, isMuted, isSpeakerOn } = call;
  const hasAudio = phase === 'ringing' || phase === 'active' || phase === 'reconnecting';
  return (
    <>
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
    </>
  );
}

export function CurrentCallControls(props: CurrentCallControlsProps): ReactElement {
  const { call, isKeypadOpen, onToggleKeypad } = props;
  const { hangUp } = useCallController();
  const isShort = useIsShort();
  const hangUpControl = (
    <CallControl
      label="Hang up"
      icon="hangUp"
      tone="negative"
      isDisabled={call.phase === 'ended'}
      onPress={hangUp}
    />
  );

  if (isKeypadOpen) {
    return (
      <CallControlRow>
        <CallControl
          label="Hide keypad"
          icon="keypad"
          tone="heroSelected"
          onPress={onToggleKeypad}
        />
        {hangUpControl}
      </CallControlRow>
    );
  }
  return (
    <>
      <CallControlRow>
        <AudioControls {...props} />
        {isShort && hangUpControl}
      </CallControlRow>
      {!isShort && <CallControlRow>{hangUpControl}</CallControlRow>}
    </>
  );
}

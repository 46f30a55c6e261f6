import type { ReactElement } from 'react';
import { View } from 'react-native';

import { layout, Pill, PillButton, Text } from '../../../components';
import { useRecordingPlayer } from '../player/PlayerContext';

/** The disclosure is the first utterance, so the badge plays the recording from its start. */
export function DisclosureBadge(): ReactElement {
  const { hasRecording, playFrom } = useRecordingPlayer();
  return (
    <View style={layout.row}>
      {hasRecording ? (
        <PillButton
          label="Play the disclosure"
          text="Disclosed"
          icon="play"
          tone="ai"
          onPress={() => playFrom(0)}
        />
      ) : (
        <Pill text="Disclosed" icon="disclosed" tone="ai" />
      )}
      <Text variant="caption" color="textMuted" style={layout.fill}>
        It said first that it is an AI.
      </Text>
    </View>
  );
}

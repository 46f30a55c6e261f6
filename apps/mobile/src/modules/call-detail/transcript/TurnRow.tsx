import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { layout, Pill, Text } from '../../../components';
import { formatTimer } from '../../../formatting/durations';
import { joinDetails } from '../../../formatting/text';
import { radii, spacing, useColors } from '../../../theme';
import { useRecordingPlayer } from '../player/PlayerContext';
import type { TranscriptRow } from './createTranscriptRows';
import { splitIntoSegments } from './textRanges';

interface TurnRowProps {
  row: TranscriptRow;
  speakerName: string;
  isCurrent: boolean;
}

export const TurnRow = memo(function TurnRow({
  row,
  speakerName,
  isCurrent,
}: TurnRowProps): ReactElement {
  const colors = useColors();
  const { playFrom } = useRecordingPlayer();
  const { turn, evidence, matches, isDisclosure } = row;
  return (
    <Pressable
      role="button"
      accessibilityHint="Plays the recording from here"
      onPress={() => playFrom(turn.startMs)}
      style={({ pressed }) => [
        styles.turn,
        isCurrent && { backgroundColor: colors.accentSoft },
        pressed && layout.pressed,
      ]}
    >
      <View style={styles.header}>
        <Text variant="captionStrong" color={turn.speaker === 'ai' ? 'ai' : 'text'}>
          {speakerName}
        </Text>
        <Text variant="caption" color="textMuted" style={styles.time}>
          {formatTimer(turn.startMs)}
        </Text>
        {isDisclosure && <Pill text="Disclosed" icon="disclosed" tone="ai" />}
        {evidence.length > 0 && (
          <Text variant="captionMedium" color="accent" style={layout.shrink}>
            {joinDetails(...new Set(evidence.map((span) => span.label)))}
          </Text>
        )}
      </View>
      <Text>
        {splitIntoSegments(turn.text, evidence, matches).map((segment, index) => (
          <Text
            key={index}
            variant={segment.isEvidence ? 'bodyMedium' : 'body'}
            color={segment.isMatch ? 'onAccent' : 'text'}
            style={[
              segment.isEvidence && {
                textDecorationLine: 'underline',
                textDecorationColor: colors.accent,
              },
              segment.isMatch && { backgroundColor: colors.accent },
            ]}
          >
            {segment.text}
          </Text>
        ))}
      </Text>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  turn: {
    gap: 2,
    marginHorizontal: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.card - spacing.xs,
  },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  time: { flexGrow: 1 },
});

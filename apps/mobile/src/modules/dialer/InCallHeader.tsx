import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, layout, Pulse, Text } from '../../components';
import { GUTTER, MIN_TARGET_SIZE, radii, spacing, useColors } from '../../theme';

interface InCallHeaderProps {
  isRecording: boolean;
  onMinimize(): void;
}

export function InCallHeader({ isRecording, onMinimize }: InCallHeaderProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[layout.row, styles.header]}>
      <IconButton label="Minimize call" icon="down" tone="heroControl" onPress={onMinimize} />
      {isRecording && (
        <View style={[layout.row, styles.indicator, { backgroundColor: colors.heroTile }]}>
          <Pulse style={[styles.dot, { backgroundColor: colors.recording }]} />
          <Text variant="captionMedium" color="heroText">
            Recording
          </Text>
        </View>
      )}
      <View style={styles.spacer} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    justifyContent: 'space-between',
    paddingHorizontal: GUTTER,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  indicator: { paddingHorizontal: spacing.md, paddingVertical: 6, borderRadius: radii.pill },
  dot: { width: 10, height: 10, borderRadius: radii.pill },
  spacer: { width: MIN_TARGET_SIZE },
});

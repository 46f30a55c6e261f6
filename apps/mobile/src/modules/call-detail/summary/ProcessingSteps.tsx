import type { Call } from '@callega/core/documents';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Hero, Icon, layout, Text } from '../../../components';
import { radii, spacing, useColors } from '../../../theme';

const STEPS: { state: Call['processing']; label: string }[] = [
  { state: 'pending', label: 'Saving the recording' },
  { state: 'transcribing', label: 'Transcribing' },
  { state: 'summarizing', label: 'Finding facts and agreements' },
];

export function ProcessingSteps({ processing }: Pick<Call, 'processing'>): ReactElement {
  const colors = useColors();
  const currentIndex = STEPS.findIndex((step) => step.state === processing);
  return (
    <Hero>
      <View accessible aria-live="polite">
        <Text variant="caption" color="heroAccent">
          Step {currentIndex + 1} of {STEPS.length}
        </Text>
        <Text variant="heading" color="heroText">
          Writing the summary
        </Text>
      </View>
      {STEPS.map(({ state, label }, index) => (
        <View key={state} style={styles.step}>
          <View
            style={[
              styles.marker,
              { backgroundColor: index < currentIndex ? colors.heroAccent : colors.heroTile },
            ]}
          >
            {index < currentIndex && <Icon name="check" color="hero" size={14} weight="bold" />}
            {index === currentIndex && (
              <ActivityIndicator aria-label={label} color={colors.heroAccent} />
            )}
          </View>
          <Text color={index > currentIndex ? 'heroMuted' : 'heroText'} style={layout.fill}>
            {label}
          </Text>
        </View>
      ))}
      <Text variant="caption" color="heroMuted">
        No need to wait here: you can make your next call.
      </Text>
    </Hero>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  marker: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});

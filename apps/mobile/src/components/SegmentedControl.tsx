import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, radii, SOFT_SHADOW, spacing, useColors } from '../theme';
import type { ChoiceProps } from './ChoiceProps';
import { layout } from './layout';
import { Text } from './Text';

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const colors = useColors();
  const selectedStyle = { backgroundColor: colors.segmentThumb, boxShadow: SOFT_SHADOW };
  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.segmentTrack }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={String(option.value)}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [styles.target, pressed && layout.pressed]}
          >
            <View style={[styles.segment, isSelected && selectedStyle]}>
              <Text
                variant={isSelected ? 'captionStrong' : 'captionMedium'}
                color={isSelected ? 'text' : 'textMuted'}
                maxFontSizeMultiplier={1.3}
                isCentered
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.pill },
  target: { flex: 1, minHeight: MIN_TARGET_SIZE, padding: 3 },
  segment: { flexGrow: 1, justifyContent: 'center', padding: spacing.xs, borderRadius: radii.pill },
});

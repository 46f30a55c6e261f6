import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, radii, spacing, tones, useColors } from '../theme';
import type { ChoiceProps } from './ChoiceProps';
import { ScalePressable } from './ScalePressable';
import { Text } from './Text';

export function Chips<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const { background, foreground } = isSelected ? tones.primary : tones.surface;
        const borderColor = isSelected ? colors.accent : colors.border;
        return (
          <ScalePressable
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.chip, { backgroundColor: colors[background], borderColor }]}>
              <Text variant="captionMedium" color={foreground} numberOfLines={1}>
                {option.label}
              </Text>
            </View>
          </ScalePressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  target: { minHeight: MIN_TARGET_SIZE, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
});

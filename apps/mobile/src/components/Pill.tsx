import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, radii, spacing, type Tone, tones, useColors } from '../theme';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { layout } from './layout';
import { ScalePressable } from './ScalePressable';
import { Text } from './Text';

const PILL_HEIGHT = 26;

interface PillProps {
  text: string;
  icon?: IconName;
  tone?: Tone;
}

export function Pill({ text, icon, tone = 'accent' }: PillProps): ReactElement {
  const colors = useColors();
  const { background, foreground } = tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} color={foreground} size={12} weight="fill" />}
      <Text
        variant="captionMedium"
        color={foreground}
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
        style={layout.shrink}
      >
        {text}
      </Text>
    </View>
  );
}

interface PillButtonProps extends PillProps {
  /** The accessibility label. */
  label: string;
  onPress(): void;
}

/** A pill with a full-size touch target that takes no more layout height than the pill. */
export function PillButton({ label, onPress, ...pillProps }: PillButtonProps): ReactElement {
  return (
    <ScalePressable aria-label={label} onPress={() => onPress()} style={styles.target}>
      <Pill {...pillProps} />
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: PILL_HEIGHT,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    borderRadius: radii.pill,
  },
  target: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    marginVertical: (PILL_HEIGHT - MIN_TARGET_SIZE) / 2,
  },
});

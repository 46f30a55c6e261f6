import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import {
  CONTROL_HEIGHT,
  DISABLED_OPACITY,
  MIN_TARGET_SIZE,
  radii,
  spacing,
  type Tone,
  tones,
  useColors,
} from '../theme';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { layout } from './layout';
import { ScalePressable } from './ScalePressable';
import { Text } from './Text';

export interface ButtonAction {
  label: string;
  icon?: IconName;
  onPress(): void;
}

interface ButtonProps extends ButtonAction {
  tone?: Tone;
  isSmall?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  icon,
  onPress,
  tone = 'primary',
  isSmall = false,
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { background, foreground } = tones[tone];
  return (
    <ScalePressable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: colors[background] },
        isSmall && styles.small,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} />}
      {!isLoading && icon && <Icon name={icon} color={foreground} size={18} weight="fill" />}
      <Text
        variant={isSmall ? 'captionStrong' : 'button'}
        color={foreground}
        isCentered
        style={layout.shrink}
      >
        {label}
      </Text>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  small: { minHeight: MIN_TARGET_SIZE },
  disabled: { opacity: DISABLED_OPACITY },
});

import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { type ColorToken, MIN_TARGET_SIZE, spacing } from '../theme';
import type { ButtonAction } from './Button';
import { Icon } from './Icon';
import { layout } from './layout';
import { Text } from './Text';

export interface TextButtonProps extends ButtonAction {
  /** Replaces `label` for screen readers when that is ambiguous without its surroundings. */
  accessibilityLabel?: string;
  variant?: 'bodyStrong' | 'captionStrong';
  color?: ColorToken;
  isDisabled?: boolean;
}

export function TextButton({
  label,
  accessibilityLabel = label,
  icon,
  onPress,
  variant = 'bodyStrong',
  color = 'accent',
  isDisabled = false,
}: TextButtonProps): ReactElement {
  const contentColor = isDisabled ? 'textMuted' : color;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, pressed && layout.pressed]}
    >
      {icon && <Icon name={icon} color={contentColor} size={15} weight="bold" />}
      <Text variant={variant} color={contentColor} isCentered style={layout.shrink}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});

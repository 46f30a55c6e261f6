import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { DISABLED_OPACITY, MIN_TARGET_SIZE, radii, type Tone, tones, useColors } from '../theme';
import { Icon, type IconWeight } from './Icon';
import type { IconName } from './icons';
import { ScalePressable } from './ScalePressable';

const ICON_SIZE_RATIO = 0.44;

interface IconButtonProps {
  /** The accessibility label. */
  label: string;
  icon: IconName;
  onPress(): void;
  onLongPress?(): void;
  /** Without a tone the button has no fill. */
  tone?: Tone;
  size?: number;
  weight?: IconWeight;
  isDisabled?: boolean;
  /** Replaces the icon with a spinner. */
  isLoading?: boolean;
  /** Makes the button a switch with this state. */
  isChecked?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  onLongPress,
  tone,
  size = MIN_TARGET_SIZE,
  weight,
  isDisabled = false,
  isLoading = false,
  isChecked,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  const foreground = tone ? tones[tone].foreground : 'textMuted';
  return (
    <ScalePressable
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isChecked}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      style={[
        styles.button,
        { width: size, height: size },
        tone && { backgroundColor: colors[tones[tone].background] },
        isDisabled && styles.disabled,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[foreground]} />
      ) : (
        <Icon
          name={icon}
          color={foreground}
          size={Math.round(size * ICON_SIZE_RATIO)}
          weight={weight}
        />
      )}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  disabled: { opacity: DISABLED_OPACITY },
});

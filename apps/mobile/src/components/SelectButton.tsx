import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { spacing, useColors } from '../theme';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { inputStyles } from './inputStyles';
import { layout } from './layout';
import { Text } from './Text';

interface SelectButtonProps {
  /** Screen readers announce it before `text`. */
  label: string;
  text: string;
  icon: IconName;
  onPress(): void;
}

/** A form control that shows a value and opens a picker. */
export function SelectButton({ label, text, icon, onPress }: SelectButtonProps): ReactElement {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${text}`}
      onPress={() => onPress()}
      style={({ pressed }) => [
        inputStyles.frame,
        styles.button,
        { backgroundColor: colors.surface, borderColor: colors.controlBorder },
        pressed && layout.pressed,
      ]}
    >
      <Icon name={icon} color="accent" />
      <Text numberOfLines={2} style={styles.text}>
        {text}
      </Text>
      <Icon name="down" color="textMuted" size={16} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg },
  text: { flexGrow: 1, flexShrink: 1 },
});

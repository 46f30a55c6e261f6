import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import { type ColorToken, type TextVariant, typography, useColors } from '../theme';

/** Text scales to 200%, except that no variant grows beyond this size. */
const MAX_FONT_SIZE = 40;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  isCentered?: boolean;
  /** Gives all digits the same width, so that a running timer does not shift. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered = false,
  isTabular = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(2, MAX_FONT_SIZE / typography[variant].fontSize)}
      style={[
        typography[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});

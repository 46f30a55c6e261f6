import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, radii, spacing, useColors } from '../theme';

/** A surface pinned below scrolling content, which stays visible behind its rounded corners. */
export function BottomPanel({ style, ...viewProps }: ViewProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(insets.bottom, spacing.md);
  const boxShadow = `0 -1px 0 ${colors.border}, 0 -2px 16px rgba(0, 0, 0, 0.08)`;
  return (
    <View
      style={[styles.panel, { backgroundColor: colors.surface, boxShadow, paddingBottom }, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.sm,
    marginTop: -radii.sheet,
    paddingTop: spacing.md,
    paddingHorizontal: GUTTER,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
});

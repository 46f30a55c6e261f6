import { StyleSheet } from 'react-native';

import { GUTTER, PRESSED_OPACITY, spacing } from '../theme';

/** Styles that most screens need. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  column: { gap: spacing.md },
  centered: { flexGrow: 1, justifyContent: 'center' },
  gutter: { paddingHorizontal: GUTTER },
  pressed: { opacity: PRESSED_OPACITY },
});

import { StyleSheet } from 'react-native';

import { CONTROL_HEIGHT, radii, spacing, typography } from '../theme';

export const inputStyles = StyleSheet.create({
  frame: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radii.tile,
  },
  text: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    // The frame draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});

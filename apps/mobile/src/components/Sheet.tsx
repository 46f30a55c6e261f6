import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, radii, spacing, TRANSITION_DURATION_MS, useColors } from '../theme';
import { IconButton } from './IconButton';
import { layout } from './layout';
import { Overlay } from './Overlay';
import { Text } from './Text';

/** Clears the tallest status bar, also where a status banner has consumed the top inset. */
const MIN_TOP_MARGIN = 64;

interface SheetProps {
  title: string;
  onClose(): void;
  /** Fills the screen's height and leaves scrolling to `children`. */
  hasList?: boolean;
  /** Stays visible while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet that is open while it is mounted. */
export function Sheet({
  title,
  onClose,
  hasList = false,
  footer,
  children,
}: SheetProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(insets.bottom, hasList ? 0 : spacing.lg);
  return (
    <Overlay onDismiss={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <Animated.View
          entering={FadeInDown.duration(TRANSITION_DURATION_MS)}
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            hasList && layout.fill,
            { backgroundColor: colors.surface, paddingBottom },
          ]}
        >
          <View style={styles.header}>
            <Text role="heading" variant="heading" style={layout.fill}>
              {title}
            </Text>
            <IconButton label={`Close ${title}`} icon="close" onPress={onClose} />
          </View>
          {hasList ? (
            children
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          )}
          {footer !== undefined && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    marginTop: MIN_TOP_MARGIN,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GUTTER + spacing.xs,
    paddingRight: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  content: { gap: spacing.lg, paddingHorizontal: GUTTER, paddingVertical: spacing.xs },
  footer: { gap: spacing.xs, paddingHorizontal: GUTTER, paddingTop: spacing.md },
});

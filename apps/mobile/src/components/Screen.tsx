import { LinearGradient } from 'expo-linear-gradient';
import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, spacing, useColors } from '../theme';
import { layout } from './layout';
import { ScreenFocusContext } from './Overlay';

/** The background and top safe area of a route. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <LinearGradient
      colors={[colors.background, colors.backgroundEnd]}
      style={[layout.fill, { paddingTop: insets.top }]}
    >
      <ScreenFocusContext value={isFocused}>{children}</ScreenFocusContext>
    </LinearGradient>
  );
}

interface ScrollContentProps {
  isCentered?: boolean;
  children: ReactNode;
}

export function ScrollContent({ isCentered = false, children }: ScrollContentProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        isCentered && layout.centered,
        { paddingBottom: insets.bottom + spacing.xxl + spacing.md },
      ]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: GUTTER, paddingTop: spacing.xs },
});

import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, radii, spacing } from '../theme';
import { BottomPanel } from './BottomPanel';
import { layout } from './layout';

interface FormContentProps {
  /** Stays above the keyboard. */
  footer: ReactNode;
  children: ReactNode;
}

/** Scrolls the focused field into the space between the header and the footer. */
export function FormContent({ footer, children }: FormContentProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.xl}
        keyboardShouldPersistTaps="handled"
        style={layout.fill}
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: Math.max(0, insets.bottom - spacing.md) }}
        style={styles.footer}
      >
        <BottomPanel
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={styles.panel}
        >
          {footer}
        </BottomPanel>
      </KeyboardStickyView>
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: GUTTER,
    paddingTop: spacing.xs,
    paddingBottom: radii.sheet + spacing.xl,
  },
  footer: { marginTop: -radii.sheet },
  panel: { marginTop: 0 },
});

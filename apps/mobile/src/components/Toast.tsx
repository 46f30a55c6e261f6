import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import {
  CONTROL_HEIGHT,
  GUTTER,
  radii,
  spacing,
  TRANSITION_DURATION_MS,
  useColors,
} from '../theme';
import type { ButtonAction } from './Button';
import { Text } from './Text';
import { TextButton } from './TextButton';

const TOAST_DURATION_MS = 6000;
/** The offsets clear a screen's header, and the tab bar or the recording player. */
const OFFSETS = { top: 64, bottom: 88 };

interface Toast {
  message: string;
  action?: ButtonAction;
}

const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: string, action?: ButtonAction): void {
  useToastStore.setState({ toast: { message, action } });
  AccessibilityInfo.announceForAccessibility(message);
}

function hideToast(): void {
  useToastStore.setState({ toast: null });
}

/** Renders the latest `showToast` message. */
export function ToastHost({ position }: { position: 'top' | 'bottom' }): ReactElement | null {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => hideToast, []);
  useEffect(() => {
    if (toast === null) return;
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (toast === null) return null;
  const { message, action } = toast;
  return (
    <KeyboardStickyView
      style={[styles.container, { [position]: insets[position] + OFFSETS[position] }]}
    >
      <Animated.View
        key={message}
        entering={FadeInDown.duration(TRANSITION_DURATION_MS)}
        style={[styles.toast, { backgroundColor: colors.heroTile }]}
      >
        <Text
          role="alert"
          variant="bodyMedium"
          color="heroText"
          onPress={hideToast}
          style={styles.message}
        >
          {message}
        </Text>
        {action && (
          <TextButton
            label={action.label}
            color="heroAccent"
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          />
        )}
      </Animated.View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: GUTTER, right: GUTTER },
  toast: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.tile,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.25)',
  },
  message: { flex: 1, paddingVertical: spacing.md },
});

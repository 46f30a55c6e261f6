import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCloseScreen } from '../hooks/useCloseScreen';
import { GUTTER, MIN_TARGET_SIZE, spacing } from '../theme';
import { IconButton } from './IconButton';
import { layout } from './layout';
import { Text } from './Text';

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  navigationIcon?: 'back' | 'close';
  /** Buttons at the end of the header. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  navigationIcon = 'back',
  children,
}: ScreenHeaderProps): ReactElement {
  const closeScreen = useCloseScreen();
  return (
    <View style={styles.header}>
      <IconButton
        label={navigationIcon === 'back' ? 'Back' : 'Close'}
        icon={navigationIcon}
        tone="surface"
        onPress={closeScreen}
      />
      <View style={layout.fill}>
        {title !== undefined && (
          <Text role="heading" variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
        )}
        {subtitle !== undefined && (
          <Text variant="caption" color="textMuted" numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

export function TabHeader({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="title" style={styles.tabTitle}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TARGET_SIZE + spacing.md + spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: GUTTER,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  tabTitle: { flex: 1, paddingLeft: spacing.xs },
});

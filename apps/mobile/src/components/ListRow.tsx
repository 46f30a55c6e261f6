import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../hooks/useIsLargeText';
import { type ColorToken, spacing } from '../theme';
import { layout } from './layout';
import { Text } from './Text';

const MIN_ROW_HEIGHT = 64;

interface ListRowProps {
  title: string;
  subtitle?: ReactNode;
  subtitleColor?: ColorToken;
  /** The line limit of the title and of the subtitle, doubled for large text; 0 means no limit. */
  maxLineCount?: number;
  isCompleted?: boolean;
  leading?: ReactNode;
  /** A time or a status beside the text, or below it for large text. */
  detail?: ReactNode;
  trailing?: ReactNode;
  /** Controls are siblings of the pressable area, so that screen readers reach each of them. */
  leadingControl?: ReactNode;
  trailingControl?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  subtitleColor = 'textMuted',
  maxLineCount = 2,
  isCompleted = false,
  leading,
  detail,
  trailing,
  leadingControl,
  trailingControl,
  onPress,
}: ListRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const numberOfLines = isLargeText ? maxLineCount * 2 : maxLineCount;
  const content = (
    <>
      {leading}
      <View style={layout.fill}>
        <Text
          variant="bodyStrong"
          color={isCompleted ? 'textMuted' : 'text'}
          numberOfLines={numberOfLines}
          style={isCompleted && styles.completed}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color={subtitleColor} numberOfLines={numberOfLines}>
            {subtitle}
          </Text>
        )}
        {isLargeText && <View style={layout.row}>{detail}</View>}
      </View>
      {!isLargeText && detail}
      {trailing}
    </>
  );

  return (
    <View style={styles.row}>
      {leadingControl}
      {onPress ? (
        <Pressable
          role="button"
          onPress={() => onPress()}
          style={({ pressed }) => [styles.content, pressed && layout.pressed]}
        >
          {content}
        </Pressable>
      ) : (
        <View accessible style={styles.content}>
          {content}
        </View>
      )}
      {trailingControl}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  content: {
    flex: 1,
    minHeight: MIN_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  completed: { textDecorationLine: 'line-through' },
});

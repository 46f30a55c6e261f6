import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, spacing } from '../theme';
import { layout } from './layout';
import { Text } from './Text';
import { TextButton, type TextButtonProps } from './TextButton';

export interface SectionHeaderProps {
  title: string;
  /** A muted count after the title, such as "2 due". */
  detail?: string;
  action?: TextButtonProps;
}

export function SectionHeader({ title, detail, action }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.title}>
        <Text role="heading" variant="heading" style={layout.shrink}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        )}
      </View>
      {action && <TextButton {...action} />}
    </View>
  );
}

export function Section({
  children,
  ...headerProps
}: SectionHeaderProps & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <SectionHeader {...headerProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  header: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  title: { flexShrink: 1, flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
});

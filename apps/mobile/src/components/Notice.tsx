import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, type Tone, tones, useColors } from '../theme';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Text } from './Text';
import { TextButton, type TextButtonProps } from './TextButton';

interface NoticeProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** Sits beside a short message and below a long one. */
  action?: TextButtonProps;
  trailingControl?: ReactNode;
}

/** An inline alert: the fact, its consequence and at most one action. */
export function Notice({
  icon,
  title,
  message,
  tone = 'warning',
  action,
  trailingControl,
}: NoticeProps): ReactElement {
  const colors = useColors();
  const { background, foreground } = tones[tone];
  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} />
      <View style={styles.body}>
        <View accessible style={styles.texts}>
          <Text variant="captionStrong" color={foreground}>
            {title}
          </Text>
          {message !== undefined && (
            <Text variant="caption" color={foreground}>
              {message}
            </Text>
          )}
        </View>
        {action && (
          <View style={styles.action}>
            <TextButton variant="captionStrong" color={foreground} {...action} />
          </View>
        )}
      </View>
      {trailingControl}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  texts: { flexGrow: 1, flexShrink: 1, gap: 2 },
  action: { maxWidth: '100%', marginVertical: -10 },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile, layout, Text } from '../../components';
import { useIsCompact } from '../../hooks/useIsCompact';
import { spacing } from '../../theme';

export function SignInHeading({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  const isCompact = useIsCompact();
  return (
    <View style={styles.heading}>
      <View style={[layout.row, isCompact ? styles.compactLogo : styles.logo]}>
        <IconTile icon="ringingPhone" tone="primary" weight="fill" />
        <Text variant="title" color="accent">
          Callega
        </Text>
      </View>
      <Text role="heading" variant="title" isCentered>
        {title}
      </Text>
      <Text color="textMuted" isCentered style={styles.message}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.sm },
  logo: { marginVertical: spacing.xxl },
  compactLogo: { marginBottom: spacing.sm },
  message: { width: '100%', maxWidth: 320 },
});

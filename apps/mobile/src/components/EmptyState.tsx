import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Button, type ButtonAction } from './Button';
import { Illustration, type IllustrationName } from './Illustration';
import { Text } from './Text';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  action?: ButtonAction & { isLoading?: boolean };
}

export function EmptyState({
  illustration,
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <Illustration name={illustration} />
      <Text role="heading" variant="heading" isCentered>
        {title}
      </Text>
      <Text color="textMuted" isCentered style={styles.message}>
        {message}
      </Text>
      {action && <Button tone="accent" style={styles.button} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.sm, padding: spacing.xl },
  message: { width: '100%', maxWidth: 320 },
  button: { minWidth: 160, marginTop: spacing.sm, paddingHorizontal: spacing.xl },
});

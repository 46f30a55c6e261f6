import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { Card } from './Card';
import { Text } from './Text';

export function TextCard({ text }: { text: string }): ReactElement {
  return (
    <Card style={styles.card}>
      <Text selectable>{text}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg },
});

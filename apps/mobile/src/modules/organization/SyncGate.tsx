import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorState, ScrollContent, Skeleton } from '../../components';
import { useSyncControls, useSyncStatus } from '../../sync';
import { GUTTER, spacing } from '../../theme';

interface SyncGateProps {
  /** Names the content in the error message. */
  subject: string;
  hasHero?: boolean;
  children?: ReactNode;
}

/** Renders a skeleton or an error until the organization's documents are loaded. */
export function SyncGate({ subject, hasHero, children }: SyncGateProps): ReactNode {
  const status = useSyncStatus();
  const { retry } = useSyncControls();
  if (status === 'ready') return children;
  if (status === 'error') {
    return (
      <ScrollContent isCentered>
        <ErrorState subject={subject} onRetry={retry} />
      </ScrollContent>
    );
  }
  return (
    <View style={styles.skeleton}>
      <Skeleton hasHero={hasHero} rowCount={5} />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingHorizontal: GUTTER, paddingTop: spacing.md },
});

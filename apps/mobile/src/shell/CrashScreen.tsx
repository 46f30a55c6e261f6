import type { ErrorBoundaryProps } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';

import { EmptyState, Screen, ScrollContent } from '../components';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => void hideAsync(), []);
  return (
    <Screen>
      <ScrollContent isCentered>
        <EmptyState
          illustration="disconnected"
          title="Something went wrong"
          message="This screen could not be shown. Your calls and saved changes are safe."
          action={{ label: 'Retry', onPress: retry }}
        />
      </ScrollContent>
    </Screen>
  );
}

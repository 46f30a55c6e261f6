import type { ReactElement } from 'react';

import { useIsOnline } from '../services/useIsOnline';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  /** What could not be loaded, as the start of a sentence: "This call". */
  subject: string;
  onRetry(): void;
}

export function ErrorState({ subject, onRetry }: ErrorStateProps): ReactElement {
  const isOnline = useIsOnline();
  return (
    <EmptyState
      illustration="disconnected"
      title={isOnline ? 'Could not load' : 'You are offline'}
      message={
        isOnline
          ? `${subject} could not be loaded. Check your connection and try again.`
          : `${subject} is not on this phone yet. Connect to the internet to load it.`
      }
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}

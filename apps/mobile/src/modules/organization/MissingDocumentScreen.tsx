import type { ReactElement } from 'react';

import {
  ErrorState,
  NotFoundScreen,
  Screen,
  ScreenHeader,
  ScrollContent,
  Skeleton,
} from '../../components';

interface MissingDocumentScreenProps {
  subject: 'Contact' | 'Call' | 'Task';
  /** The state of the load that has not produced the document. */
  status: 'loading' | 'offline' | 'error' | 'notFound' | 'ready' | 'accessRevoked';
  onRetry(): void;
}

export function MissingDocumentScreen({
  subject,
  status,
  onRetry,
}: MissingDocumentScreenProps): ReactElement {
  const hasFailed = status === 'offline' || status === 'error';
  if (status !== 'loading' && !hasFailed) return <NotFoundScreen title={`${subject} not found`} />;
  return (
    <Screen>
      <ScreenHeader />
      <ScrollContent isCentered={hasFailed}>
        {hasFailed ? (
          <ErrorState subject={`This ${subject.toLowerCase()}`} onRetry={onRetry} />
        ) : (
          <Skeleton hasHero rowCount={3} />
        )}
      </ScrollContent>
    </Screen>
  );
}

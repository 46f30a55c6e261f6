import type { ReactElement } from 'react';

import { useCall } from '../../sync';
import { MissingDocumentScreen } from '../organization/MissingDocumentScreen';
import { CallDetail } from './CallDetail';

export function CallDetailScreen({ callId }: { callId: string }): ReactElement {
  const { status, call, retry } = useCall(callId);
  return call ? (
    <CallDetail call={call} />
  ) : (
    <MissingDocumentScreen subject="Call" status={status} onRetry={retry} />
  );
}

import type { Call } from '@callega/core/documents';
import type { ReactElement } from 'react';

import { ErrorState, ScrollContent, Skeleton } from '../../../components';
import type { useTranscript } from '../../../sync';
import { CallStateCard } from '../summary/CallStateCard';
import { TranscriptList } from './TranscriptList';

interface TranscriptTabProps {
  call: Call;
  transcript: ReturnType<typeof useTranscript>;
}

export function TranscriptTab({ call, transcript }: TranscriptTabProps): ReactElement {
  const { status, turns, retry } = transcript;
  if (turns.length > 0) return <TranscriptList call={call} turns={turns} />;
  return (
    <ScrollContent>
      {status === 'loading' && <Skeleton rowCount={6} />}
      {status === 'ready' && <CallStateCard call={call} />}
      {(status === 'offline' || status === 'error') && (
        <ErrorState subject="This transcript" onRetry={retry} />
      )}
    </ScrollContent>
  );
}

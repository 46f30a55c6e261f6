import type { Call, TranscriptTurn } from '@callega/core/documents';
import { useMemo } from 'react';

import { useSyncEngine } from './SyncEngineContext';
import { type RequestStatus, useRequest } from './useRequest';

const NO_TURNS: TranscriptTurn[] = [];

interface TranscriptState {
  status: RequestStatus;
  turns: TranscriptTurn[];
  retry(): void;
}

/** Is ready with no turns until processing is done, and after the recording is deleted. */
export function useTranscript({ id, processing, recordingDeletedAt }: Call): TranscriptState {
  const engine = useSyncEngine();
  const hasTranscript = processing === 'done' && recordingDeletedAt === null;
  const load = useMemo(
    () => (hasTranscript ? () => engine.loadTranscript(id) : null),
    [engine, id, hasTranscript],
  );
  const { status, value, retry } = useRequest(load);
  return { status, turns: value ?? NO_TURNS, retry };
}

import type { Call } from '@callega/core/documents';
import { useMemo } from 'react';

import { useDocument, useSyncStatus } from './stateHooks';
import { useSyncEngine } from './SyncEngineContext';
import { type RequestStatus, useRequest } from './useRequest';

interface CallState {
  status: RequestStatus | 'notFound';
  call?: Call;
  retry(): void;
}

/** Returns the call from the store, and fetches it if it is older than the cached calls. */
export function useCall(callId: string | null): CallState {
  const { callHistory } = useSyncEngine();
  const call = useDocument('calls', callId);
  const isStoreReady = useSyncStatus() === 'ready';
  const missingCallId = isStoreReady && call === undefined ? callId : null;
  const load = useMemo(
    () => (missingCallId === null ? null : () => callHistory.loadCall(missingCallId)),
    [callHistory, missingCallId],
  );
  const { status, retry } = useRequest(load);

  if (call !== undefined) return { status: 'ready', call, retry };
  if (!isStoreReady) return { status: 'loading', retry };
  return { status: status === 'ready' ? 'notFound' : status, retry };
}

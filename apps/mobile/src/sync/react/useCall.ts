import type { Call } from '@callega/core/documents';
import { useMemo } from 'react';

import { useIsOnline } from '../../services/useIsOnline';
import { useDocument, useSyncStatus } from './stateHooks';
import { useSyncEngine, useSyncState } from './SyncEngineContext';
import { type RequestStatus, useRequest } from './useRequest';

interface CallState {
  status: RequestStatus | 'notFound';
  call?: Call;
  retry(): void;
}

/** Open action items are always in the store; the closed ones of an old call are fetched. */
function useClosedActionItems(call: Call | undefined): void {
  const { callHistory } = useSyncEngine();
  const truncatedAtMs = useSyncState(({ replicas }) => replicas.actionItems?.truncatedAtMs ?? 0);
  const oldCallId = call && call.startedAt.getTime() <= truncatedAtMs ? call.id : null;
  const load = useMemo(
    () => (oldCallId === null ? null : () => callHistory.loadActionItems(oldCallId)),
    [callHistory, oldCallId],
  );
  useRequest(load);
}

/** Returns the call from the store, and fetches it if it is older than the cached calls. */
export function useCall(callId: string | null): CallState {
  const engine = useSyncEngine();
  const { callHistory } = engine;
  const isOnline = useIsOnline();
  const call = useDocument('calls', callId);
  const syncStatus = useSyncStatus();
  const isStoreReady = syncStatus === 'ready';
  const missingCallId = isStoreReady && call === undefined ? callId : null;
  const load = useMemo(
    () => (missingCallId === null ? null : () => callHistory.loadCall(missingCallId)),
    [callHistory, missingCallId],
  );
  const { status, retry } = useRequest(load);
  useClosedActionItems(call);

  if (call !== undefined) return { status: 'ready', call, retry };
  if (syncStatus === 'error') {
    return { status: isOnline ? 'error' : 'offline', retry: () => engine.retry() };
  }
  if (!isStoreReady) return { status: 'loading', retry };
  return { status: status === 'ready' ? 'notFound' : status, retry };
}

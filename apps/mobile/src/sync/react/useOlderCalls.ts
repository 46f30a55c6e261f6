import { useCallback } from 'react';
import { useStore } from 'zustand';

import { isTruncated } from '../store/collections';
import { useSyncEngine, useSyncState } from './SyncEngineContext';

interface OlderCalls {
  hasMore: boolean;
  isLoading: boolean;
  hasFailed: boolean;
  loadMore(): void;
}

/** Pages older calls into the store: those of `contactId`, or all calls when it is null. */
export function useOlderCalls(contactId: string | null): OlderCalls {
  const { callHistory } = useSyncEngine();
  const hasOlderCalls = useSyncState(({ replicas }) => isTruncated(replicas.calls));
  const status = useStore(callHistory.paginations, (state) => state.get(contactId)?.status);
  const loadMore = useCallback(
    () => void callHistory.loadNextPage(contactId),
    [callHistory, contactId],
  );
  return {
    hasMore: hasOlderCalls && status !== 'complete',
    isLoading: status === 'loading',
    hasFailed: status === 'failed',
    loadMore,
  };
}

import { useMemo } from 'react';

import type { Unsubscribe } from '../../services/Unsubscribe';
import type { DocumentKey } from '../queue/QueuedEdit';
import type { DocumentMaps } from '../store/collections';
import { useSyncEngine } from './SyncEngineContext';

interface SyncControls {
  retry(): void;
  /** Returns the current documents with queued edits applied, for code outside React. */
  getState(): DocumentMaps;
  onEditRefused(listener: (refusal: DocumentKey) => void): Unsubscribe;
  /** Stops syncing, clears the push tokens when online, and deletes the cache and the queue. */
  prepareSignOut(): Promise<void>;
}

export function useSyncControls(): SyncControls {
  const engine = useSyncEngine();
  return useMemo<SyncControls>(
    () => ({
      retry: () => engine.retry(),
      getState: () => engine.store.getState().documents,
      onEditRefused: (listener) => engine.onEditRefused(listener),
      prepareSignOut: () => engine.prepareSignOut(),
    }),
    [engine],
  );
}

import { useMemo } from 'react';

import type { Unsubscribe } from '../../services/Unsubscribe';
import type { DocumentKey } from '../queue/QueuedEdit';
import { useSyncEngine } from './SyncEngineContext';

interface SyncControls {
  retry(): void;
  onEditRefused(listener: (refusal: DocumentKey) => void): Unsubscribe;
  /** Stops syncing, and deletes the cache and the queue. */
  prepareSignOut(): Promise<void>;
}

export function useSyncControls(): SyncControls {
  const engine = useSyncEngine();
  return useMemo<SyncControls>(
    () => ({
      retry: () => engine.retry(),
      onEditRefused: (listener) => engine.onEditRefused(listener),
      prepareSignOut: () => engine.prepareSignOut(),
    }),
    [engine],
  );
}

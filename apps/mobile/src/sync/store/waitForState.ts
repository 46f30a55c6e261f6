import type { Connection } from '../SyncOptions';
import type { SyncState } from './SyncState';

/** Resolves when `predicate` holds for the store's state, or when the connection closes. */
export function waitForState(
  { store, signal }: Connection,
  predicate: (state: SyncState) => boolean,
): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = store.api.subscribe(checkState);
    signal.addEventListener('abort', checkState);
    checkState();

    function checkState(): void {
      if (!signal.aborted && !predicate(store.getState())) return;
      unsubscribe();
      signal.removeEventListener('abort', checkState);
      resolve();
    }
  });
}

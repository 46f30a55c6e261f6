import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { SyncState } from '../store/SyncState';
import type { SyncEngine } from '../SyncEngine';

export const SyncEngineContext = createContext<SyncEngine | null>(null);

export function useSyncEngine(): SyncEngine {
  const engine = use(SyncEngineContext);
  if (engine === null) throw new Error('Sync hooks must be called below SyncProvider');
  return engine;
}

export function useSyncState<Value>(selector: (state: SyncState) => Value): Value {
  return useStore(useSyncEngine().store.api, selector);
}

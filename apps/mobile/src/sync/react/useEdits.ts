import type { Edits } from '../edits/Edits';
import { useSyncEngine } from './SyncEngineContext';

export function useEdits(): Edits {
  return useSyncEngine().edits;
}

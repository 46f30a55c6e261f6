import type { DocumentsByCollection } from '@callega/core/documents';

import { getQueuedWrites } from '../store/applyQueuedEdits';
import type { DocumentMap, SyncedCollectionName } from '../store/collections';
import {
  countPendingEdits,
  getRequiredMember,
  getSyncStatus,
  type Member,
  type SyncStatus,
} from '../store/SyncState';
import { useSyncState } from './SyncEngineContext';

/** One array per map, shared by all components. */
const documentLists = new WeakMap<object, readonly unknown[]>();

function getDocumentList<Document>(documents: ReadonlyMap<string, Document>): readonly Document[] {
  if (!documentLists.has(documents)) documentLists.set(documents, [...documents.values()]);
  return documentLists.get(documents) as readonly Document[];
}

export function useSyncStatus(): SyncStatus {
  return useSyncState(getSyncStatus);
}

export function useHasMember(): boolean {
  return useSyncState((state) => state.member !== null);
}

/** Throws unless useHasMember returns true. */
export function useMember(): Member {
  return useSyncState(getRequiredMember);
}

export function usePendingEditCount(): number {
  return useSyncState(countPendingEdits);
}

export function useIsPending(name: SyncedCollectionName, id: string): boolean {
  return useSyncState(({ queuedEdits }) =>
    getQueuedWrites(queuedEdits, name).some((write) => write.documentId === id),
  );
}

export function useDocumentMap<Name extends SyncedCollectionName>(name: Name): DocumentMap<Name> {
  return useSyncState((state) => state.documents[name]);
}

/** Unordered, and includes soft-deleted documents. */
export function useDocuments<Name extends SyncedCollectionName>(
  name: Name,
): readonly DocumentsByCollection[Name][] {
  return getDocumentList(useDocumentMap(name));
}

export function useDocument<Name extends SyncedCollectionName>(
  name: Name,
  id: string | null,
): DocumentsByCollection[Name] | undefined {
  return useSyncState((state) => (id === null ? undefined : state.documents[name].get(id)));
}

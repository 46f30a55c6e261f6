import { documentSchemas } from '@callega/core/documents';
import { limit, onSnapshot, orderBy, query, where } from 'firebase/firestore';

import type { SyncedCollectionName, SyncedDocument } from '../store/collections';
import type { Connection } from '../SyncOptions';
import { fetchInitialDocuments } from './fetchInitialDocuments';
import { fetchDocuments, getCollectionReference, parseSnapshots } from './firestoreAccess';

/**
 * serverUpdatedAt is a request time, so concurrent writes can commit out of that order. The cursor
 * trails the newest document by this margin until the listener has been in sync for as long.
 */
const COMMIT_MARGIN_MS = 2000;

/** Returns the cursor. It is read first, so the listener delivers writes made during the load. */
async function loadReplica(connection: Connection, name: SyncedCollectionName): Promise<number> {
  const newestFirst = orderBy('serverUpdatedAt', 'desc');
  const [newestDocument] = await fetchDocuments(connection, name, newestFirst, limit(1));
  const cursorMs = newestDocument ? newestDocument.serverUpdatedAt.getTime() - COMMIT_MARGIN_MS : 0;
  const content = newestDocument
    ? await fetchInitialDocuments(connection, name)
    : { documents: new Map(), truncatedAtMs: null };
  if (!connection.signal.aborted) connection.store.setReplica(name, { ...content, cursorMs });
  return cursorMs;
}

function listenForChanges(
  connection: Connection,
  name: SyncedCollectionName,
  cursorMs: number,
): void {
  const { store, signal, onError } = connection;
  const isChanged = where('serverUpdatedAt', '>', new Date(cursorMs));
  let newestVersionMs = cursorMs;
  let cursorTimer: ReturnType<typeof setTimeout> | undefined;

  const unsubscribe = onSnapshot(
    query(getCollectionReference(connection, name), isChanged),
    { includeMetadataChanges: true },
    (snapshot) => {
      // Deletion is deletedAt, so a removal from the result set carries no information.
      const changes = snapshot.docChanges().filter((change) => change.type !== 'removed');
      const snapshots = changes.map((change) => change.doc);
      const documents = parseSnapshots<SyncedDocument>(documentSchemas[name], snapshots);
      store.mergeListenerDocuments(name, documents);
      for (const { serverUpdatedAt } of documents) {
        newestVersionMs = Math.max(newestVersionMs, serverUpdatedAt.getTime());
      }

      clearTimeout(cursorTimer);
      if (snapshot.metadata.fromCache) return;
      store.advanceCursor(name, newestVersionMs - COMMIT_MARGIN_MS);
      cursorTimer = setTimeout(() => store.advanceCursor(name, newestVersionMs), COMMIT_MARGIN_MS);
    },
    onError,
  );
  signal.addEventListener('abort', () => {
    unsubscribe();
    clearTimeout(cursorTimer);
  });
}

/** Loads the collection if it has no cursor, then keeps it current until the connection closes. */
export async function syncCollection(
  connection: Connection,
  name: SyncedCollectionName,
): Promise<void> {
  const storedCursorMs = connection.store.getState().replicas[name]?.cursorMs;
  const cursorMs = storedCursorMs ?? (await loadReplica(connection, name));
  if (!connection.signal.aborted) listenForChanges(connection, name, cursorMs);
}

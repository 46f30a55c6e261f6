import { ZodError } from 'zod';

import { hasErrorCode, isAuthenticated } from '../server/firestoreAccess';
import type { SyncedDocument } from '../store/collections';
import { waitForState } from '../store/waitForState';
import type { Connection } from '../SyncOptions';
import { commitEdit } from './commitEdit';
import type { EditQueue } from './EditQueue';
import type { DocumentKey, QueuedEdit } from './QueuedEdit';

/** A ZodError means that the server's document is missing or invalid. */
function isPermanentError(error: unknown): boolean {
  return error instanceof ZodError || hasErrorCode(error, 'permission-denied', 'invalid-argument');
}

async function replayEdit(
  connection: Connection,
  edit: QueuedEdit,
): Promise<'committed' | 'refused'> {
  try {
    for (const { collectionName, document } of await commitEdit(connection, edit)) {
      if (collectionName === 'users' || connection.signal.aborted) continue;
      connection.store.mergeCommittedDocument(collectionName, document as SyncedDocument);
    }
    return 'committed';
  } catch (error) {
    if (isPermanentError(error) && isAuthenticated(connection)) return 'refused';
    throw error;
  }
}

/**
 * Commits queued edits one at a time until the connection closes. Rejects on a transient error,
 * which leaves the edit queued.
 */
export async function replayEdits(
  connection: Connection,
  queue: EditQueue,
  onRefused: (refusal: DocumentKey) => void,
): Promise<void> {
  for (;;) {
    await waitForState(connection, (state) => state.queuedEdits.length > 0);
    const [edit] = connection.store.getState().queuedEdits;
    if (edit === undefined || connection.signal.aborted) return;

    const result = await replayEdit(connection, edit);
    if (connection.signal.aborted) return;
    await queue.removeEdit(edit);
    const { collectionName, documentId } = edit.writes[0];
    if (result === 'refused') onRefused({ collectionName, documentId });
  }
}

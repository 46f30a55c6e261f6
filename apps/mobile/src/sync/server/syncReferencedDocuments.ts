import { documentId, type FieldPath } from 'firebase/firestore';

import { type DocumentMaps, isTruncated } from '../store/collections';
import { getOpenActionItemCallIds, getUnreviewedTasks } from '../store/retention';
import { waitForState } from '../store/waitForState';
import type { Connection } from '../SyncOptions';
import { fetchDocumentsByIds } from './firestoreAccess';
import { loadCallTasks } from './loadCallTasks';

function getMissingCallIds(documents: DocumentMaps, userId: string): string[] {
  return [...getOpenActionItemCallIds(documents, userId)].filter((id) => !documents.calls.has(id));
}

function getTaskIdsWithMissingCalls(documents: DocumentMaps, userId: string): string[] {
  const callCounts = new Map<string | null, number>();
  for (const { taskId } of documents.calls.values()) {
    callCounts.set(taskId, (callCounts.get(taskId) ?? 0) + 1);
  }
  return getUnreviewedTasks(documents, userId)
    .filter((task) => (callCounts.get(task.id) ?? 0) < task.attemptCount)
    .map((task) => task.id);
}

/**
 * Until the connection closes, fetches the older documents that stored ones refer to: the calls of
 * open action items and unreviewed tasks, and the task of each call.
 */
export async function syncReferencedDocuments(connection: Connection): Promise<void> {
  const { store, signal, userId } = connection;
  const requestedIds = new Set<string>();
  let checkedDocuments: DocumentMaps | undefined;

  async function loadCalls(field: FieldPath | string, ids: string[]): Promise<void> {
    const newIds = ids.filter((id) => !requestedIds.has(id));
    for (const id of newIds) requestedIds.add(id);
    const calls = await fetchDocumentsByIds(connection, 'calls', field, newIds);
    if (!signal.aborted) store.mergeFetchedDocuments('calls', calls);
  }

  for (;;) {
    await waitForState(
      connection,
      ({ replicas, documents }) =>
        (isTruncated(replicas.calls) || isTruncated(replicas.aiTasks)) &&
        (documents.actionItems !== checkedDocuments?.actionItems ||
          documents.aiTasks !== checkedDocuments.aiTasks ||
          documents.calls !== checkedDocuments.calls),
    );
    if (signal.aborted) return;
    checkedDocuments = store.getState().documents;
    await Promise.all([
      loadCalls(documentId(), getMissingCallIds(checkedDocuments, userId)),
      loadCalls('taskId', getTaskIdsWithMissingCalls(checkedDocuments, userId)),
      loadCallTasks(connection, checkedDocuments.calls.values()),
    ]);
  }
}

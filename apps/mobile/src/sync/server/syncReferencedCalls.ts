import { documentId, type FieldPath, where } from 'firebase/firestore';

import type { DocumentMaps } from '../store/collections';
import { getOpenActionItemCallIds, getUnreviewedTasks } from '../store/retention';
import { waitForState } from '../store/waitForState';
import type { Connection } from '../SyncOptions';
import { fetchDocuments } from './firestoreAccess';

/** Firestore's limit for the values of an `in` filter. */
const MAX_IN_FILTER_VALUES = 30;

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

/** Fetches the older calls of open action items and unreviewed tasks until the connection closes. */
export async function syncReferencedCalls(connection: Connection): Promise<void> {
  const { store, signal, userId } = connection;
  const requestedIds = new Set<string>();
  let checkedDocuments: DocumentMaps | undefined;

  async function fetchCalls(field: FieldPath | string, ids: string[]): Promise<void> {
    const newIds = ids.filter((id) => !requestedIds.has(id));
    for (const id of newIds) requestedIds.add(id);
    while (newIds.length > 0 && !signal.aborted) {
      const filter = where(field, 'in', newIds.splice(0, MAX_IN_FILTER_VALUES));
      const calls = await fetchDocuments(connection, 'calls', filter);
      if (!signal.aborted) store.mergeFetchedDocuments('calls', calls);
    }
  }

  for (;;) {
    await waitForState(
      connection,
      ({ replicas, documents }) =>
        typeof replicas.calls?.truncatedAtMs === 'number' &&
        (documents.actionItems !== checkedDocuments?.actionItems ||
          documents.aiTasks !== checkedDocuments.aiTasks ||
          documents.calls !== checkedDocuments.calls),
    );
    if (signal.aborted) return;
    checkedDocuments = store.getState().documents;
    await fetchCalls(documentId(), getMissingCallIds(checkedDocuments, userId));
    await fetchCalls('taskId', getTaskIdsWithMissingCalls(checkedDocuments, userId));
  }
}

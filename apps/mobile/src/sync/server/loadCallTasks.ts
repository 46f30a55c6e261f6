import type { Call } from '@callega/core/documents';
import { documentId } from 'firebase/firestore';

import { getTaskIds } from '../store/retention';
import type { SyncContext } from '../SyncOptions';
import { fetchDocumentsByIds } from './firestoreAccess';

/** Fetches the tasks of `calls` that are not in the store yet. */
export async function loadCallTasks(context: SyncContext, calls: Iterable<Call>): Promise<void> {
  const { aiTasks } = context.store.getState().documents;
  const missingIds = [...getTaskIds(calls)].filter((id) => !aiTasks.has(id));
  const tasks = await fetchDocumentsByIds(context, 'aiTasks', documentId(), missingIds);
  context.store.mergeFetchedDocuments('aiTasks', tasks);
}

import { type AiTask, type DocumentsByCollection, isActionItemOpen } from '@callega/core/documents';

import {
  type DocumentMaps,
  indexById,
  type Replica,
  type Replicas,
  type SyncedCollectionName,
} from './collections';

/** The number of most recently started calls in the initial load and in the cache. */
export const RECENT_CALL_LIMIT = 1000;
/** The number of most recently written action items in the initial load and in the cache. */
export const RECENT_ACTION_ITEM_LIMIT = 2000;

interface RetentionPolicy<Document> {
  recentLimit: number;
  getTime(document: Document): Date;
  /** Selects the documents that are retained at any age. */
  isPinned(document: Document): boolean;
}

export function getOpenActionItemCallIds(documents: DocumentMaps, userId: string): Set<string> {
  const openItems = [...documents.actionItems.values()].filter(
    (item) => item.ownerId === userId && isActionItemOpen(item),
  );
  return new Set(openItems.map((item) => item.callId));
}

export function getUnreviewedTasks(documents: DocumentMaps, userId: string): AiTask[] {
  return [...documents.aiTasks.values()].filter(
    (task) =>
      task.createdBy === userId && task.status !== 'reviewed' && task.status !== 'cancelled',
  );
}

function truncateReplica<Name extends SyncedCollectionName>(
  replica: Replica<Name> | undefined,
  { recentLimit, getTime, isPinned }: RetentionPolicy<DocumentsByCollection[Name]>,
): Replica<Name> | undefined {
  if (replica === undefined) return undefined;
  const documents = [...replica.documents.values()].sort(
    (left, right) => getTime(right).getTime() - getTime(left).getTime(),
  );
  const newestExcessDocument = documents[recentLimit];
  if (newestExcessDocument === undefined) return replica;
  return {
    ...replica,
    documents: indexById(
      documents.filter((document, index) => index < recentLimit || isPinned(document)),
    ),
    truncatedAtMs: Math.max(getTime(newestExcessDocument).getTime(), replica.truncatedAtMs ?? 0),
  };
}

/**
 * Returns the part of `replicas` to cache: recent documents, those that still need the user's
 * action, and those with a queued edit, which differ by identity from their entry in `documents`.
 */
export function getRetainedReplicas(
  replicas: Replicas,
  documents: DocumentMaps,
  userId: string,
): Replicas {
  const actionItemCallIds = getOpenActionItemCallIds(documents, userId);
  const unreviewedTasks = indexById(getUnreviewedTasks(documents, userId));
  return {
    ...replicas,
    calls: truncateReplica(replicas.calls, {
      recentLimit: RECENT_CALL_LIMIT,
      getTime: (call) => call.startedAt,
      isPinned: (call) =>
        (call.needsAttention && call.userId === userId) ||
        actionItemCallIds.has(call.id) ||
        (call.taskId !== null && unreviewedTasks.has(call.taskId)) ||
        documents.calls.get(call.id) !== call,
    }),
    actionItems: truncateReplica(replicas.actionItems, {
      recentLimit: RECENT_ACTION_ITEM_LIMIT,
      getTime: (item) => item.serverUpdatedAt,
      isPinned: (item) => isActionItemOpen(item) || documents.actionItems.get(item.id) !== item,
    }),
  };
}

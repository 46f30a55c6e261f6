import {
  type AiTask,
  type Call,
  type DocumentsByCollection,
  isActionItemOpen,
} from '@callega/core/documents';

import {
  type DocumentMaps,
  indexById,
  type Replica,
  type Replicas,
  type SyncedCollectionName,
} from './collections';
import { RECENT_ACTION_ITEM_LIMIT, RECENT_CALL_LIMIT, RECENT_TASK_LIMIT } from './retentionLimits';

/** The statuses of a task that is open or waits for its owner's decision. */
export const UNREVIEWED_TASK_STATUSES: AiTask['status'][] = [
  'ready',
  'underway',
  'returned',
  'failed',
];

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
    (task) => task.createdBy === userId && UNREVIEWED_TASK_STATUSES.includes(task.status),
  );
}

export function getTaskIds(calls: Iterable<Call>): Set<string> {
  return new Set([...calls].flatMap((call) => call.taskId ?? []));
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
 * Returns the part of `replicas` to cache: recent documents, those that still need action, the
 * tasks of retained calls, and documents with a queued edit, which differ by identity from their
 * entry in `documents`.
 */
export function getRetainedReplicas(
  replicas: Replicas,
  documents: DocumentMaps,
  userId: string,
): Replicas {
  const actionItemCallIds = getOpenActionItemCallIds(documents, userId);
  const unreviewedTasks = indexById(getUnreviewedTasks(documents, userId));
  const calls = truncateReplica(replicas.calls, {
    recentLimit: RECENT_CALL_LIMIT,
    getTime: (call) => call.startedAt,
    isPinned: (call) =>
      (call.needsAttention && call.userId === userId) ||
      actionItemCallIds.has(call.id) ||
      (call.taskId !== null && unreviewedTasks.has(call.taskId)) ||
      documents.calls.get(call.id) !== call,
  });
  const actionItems = truncateReplica(replicas.actionItems, {
    recentLimit: RECENT_ACTION_ITEM_LIMIT,
    getTime: (item) => item.serverUpdatedAt,
    isPinned: (item) => isActionItemOpen(item) || documents.actionItems.get(item.id) !== item,
  });
  const callTaskIds = getTaskIds(calls?.documents.values() ?? []);
  const aiTasks = truncateReplica(replicas.aiTasks, {
    recentLimit: RECENT_TASK_LIMIT,
    getTime: (task) => task.serverUpdatedAt,
    isPinned: (task) => UNREVIEWED_TASK_STATUSES.includes(task.status) || callTaskIds.has(task.id),
  });
  return { ...replicas, calls, actionItems, aiTasks };
}

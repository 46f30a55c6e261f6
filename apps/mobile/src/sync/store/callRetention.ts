import type { AiTask } from '@callega/core/documents';

import { type DocumentMaps, indexById, type Replica } from './collections';

/** The number of newest calls in the initial load and in the cache. */
export const RECENT_CALL_LIMIT = 1000;

export function getOpenActionItemCallIds(documents: DocumentMaps, userId: string): Set<string> {
  const openItems = [...documents.actionItems.values()].filter(
    (item) => item.ownerId === userId && !item.done && item.deletedAt === null,
  );
  return new Set(openItems.map((item) => item.callId));
}

export function getUnreviewedTasks(documents: DocumentMaps, userId: string): AiTask[] {
  return [...documents.aiTasks.values()].filter(
    (task) =>
      task.createdBy === userId && task.status !== 'reviewed' && task.status !== 'cancelled',
  );
}

/** Returns `replica` with only the newest calls and those that `userId` still has to act on. */
export function truncateCalls(
  replica: Replica<'calls'>,
  documents: DocumentMaps,
  userId: string,
): Replica<'calls'> {
  const calls = [...replica.documents.values()].sort(
    (left, right) => right.startedAt.getTime() - left.startedAt.getTime(),
  );
  const newestExcessCall = calls[RECENT_CALL_LIMIT];
  if (newestExcessCall === undefined) return replica;

  const actionItemCallIds = getOpenActionItemCallIds(documents, userId);
  const unreviewedTasks = indexById(getUnreviewedTasks(documents, userId));
  const retainedCalls = calls.filter((call, index) => {
    const hasQueuedEdit = documents.calls.get(call.id) !== call;
    return (
      index < RECENT_CALL_LIMIT ||
      hasQueuedEdit ||
      (call.needsAttention && call.userId === userId) ||
      actionItemCallIds.has(call.id) ||
      (call.taskId !== null && unreviewedTasks.has(call.taskId))
    );
  });
  return {
    ...replica,
    documents: indexById(retainedCalls),
    truncatedAtMs: Math.max(newestExcessCall.startedAt.getTime(), replica.truncatedAtMs ?? 0),
  };
}

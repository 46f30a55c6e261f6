import type { AiTask } from '@callega/core/documents';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import { getCollection } from '../../platform/firestore';

export interface TaskKey {
  orgId: string;
  taskId: string;
}

/** Identifies one attempt of a task by its call. */
export interface AttemptKey extends TaskKey {
  callId: string;
}

export function getTaskReference(
  firestore: Firestore,
  { orgId, taskId }: TaskKey,
): DocumentReference<AiTask, AiTask> {
  return getCollection(firestore, orgId, 'aiTasks').doc(taskId);
}

/** Returns false once the task was cancelled, failed or finished, or has begun another attempt. */
export function isCurrentAttempt(task: AiTask, { callId }: AttemptKey): boolean {
  return task.status === 'underway' && task.lastCallId === callId;
}

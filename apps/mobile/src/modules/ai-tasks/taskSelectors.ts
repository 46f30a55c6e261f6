import type { AiTask, Call } from '@callega/core/documents';

export const WORK_LIST_SEGMENTS = ['ready', 'underway', 'returned'] as const;
export type WorkListSegment = (typeof WORK_LIST_SEGMENTS)[number];
export type WorkList = Record<WorkListSegment, AiTask[]>;

/** Returns true while a task waits for its owner's decision. */
export function isTaskReturned(task: AiTask): boolean {
  return task.status === 'returned' || task.status === 'failed';
}

export function isTaskFinished(task: AiTask): boolean {
  return isTaskReturned(task) || task.status === 'reviewed';
}

/** Returns true when `call` is the attempt with which `task` finished. */
export function isTaskResult(task: AiTask, call: Call): boolean {
  return task.lastCallId === call.id && isTaskFinished(task);
}

const getDueTimeMs = (task: AiTask): number => (task.nextAttemptAt ?? task.notBefore).getTime();
const getAttemptTimeMs = (task: AiTask): number => (task.lastAttemptAt ?? task.createdAt).getTime();

/** Ready tasks are in calling order and returned tasks newest first. */
export function selectWorkList(tasks: readonly AiTask[], userId: string): WorkList {
  const ownTasks = tasks.filter((task) => task.createdBy === userId);
  return {
    ready: ownTasks
      .filter((task) => task.status === 'ready')
      .sort((left, right) => getDueTimeMs(left) - getDueTimeMs(right)),
    underway: ownTasks.filter((task) => task.status === 'underway'),
    returned: ownTasks
      .filter(isTaskReturned)
      .sort((left, right) => getAttemptTimeMs(right) - getAttemptTimeMs(left)),
  };
}

/** Returns the segment that lists `task`, or listed it until its review or cancellation. */
export function getTaskSegment(task: AiTask): WorkListSegment {
  if (isTaskFinished(task)) return 'returned';
  return task.status === 'underway' ? 'underway' : 'ready';
}

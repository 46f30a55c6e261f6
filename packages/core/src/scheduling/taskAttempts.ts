import { getLocalDate } from '../dates';
import type { AiTask } from '../documents';

/** A task returns to its owner after this many unanswered attempts. */
export const MAX_ATTEMPTS_PER_TASK = 3;

export const OPEN_TASK_STATUSES: readonly AiTask['status'][] = ['ready', 'underway'];

export function isTaskOpen(task: Pick<AiTask, 'status'>): boolean {
  return OPEN_TASK_STATUSES.includes(task.status);
}

/** `attemptsToday` is not reset at midnight, so it is valid only on the date of `lastAttemptAt`. */
export function getAttemptCountToday(
  { attemptsToday, lastAttemptAt }: Pick<AiTask, 'attemptsToday' | 'lastAttemptAt'>,
  now: Date,
  timeZone: string,
): number {
  if (lastAttemptAt === null) return 0;
  return getLocalDate(lastAttemptAt, timeZone) === getLocalDate(now, timeZone) ? attemptsToday : 0;
}

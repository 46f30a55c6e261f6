import type { AiTask } from '@callega/core/documents';
import { countOutgoingCallsToday, getNextAttempt } from '@callega/core/scheduling';
import { addMinutes } from 'date-fns/addMinutes';
import { addSeconds } from 'date-fns/addSeconds';
import type { Firestore } from 'firebase-admin/firestore';

import { loadRecentCalls, type RecentCall } from '../calls/loadRecentCalls';
import type { TaskContext } from './loadTaskContext';

/** The longest timeout that a Firestore trigger can have. */
export const AI_CALL_TIMEOUT_SEC = 540;
const TASK_TIMEOUT_SEC = AI_CALL_TIMEOUT_SEC + 60;
const BUSY_CONTACT_DELAY_MIN = 1;

type SchedulingFields = Pick<AiTask, 'id' | 'notBefore' | 'lastAttemptAt'>;
export type TaskSchedule = Pick<AiTask, 'status' | 'nextAttemptAt' | 'waitReason' | 'deadlineAt'>;

export function getClosedSchedule(status: 'returned' | 'cancelled' | 'failed'): TaskSchedule {
  return { status, nextAttemptAt: null, waitReason: null, deadlineAt: null };
}

export function getUnderwaySchedule(now: Date): TaskSchedule {
  const deadlineAt = addSeconds(now, TASK_TIMEOUT_SEC);
  return { status: 'underway', nextAttemptAt: null, waitReason: null, deadlineAt };
}

function getReadySchedule(
  nextAttemptAt: Date | null,
  waitReason: AiTask['waitReason'] = null,
): TaskSchedule {
  return { status: 'ready', nextAttemptAt, waitReason, deadlineAt: null };
}

export function isDue({ status, nextAttemptAt }: TaskSchedule, now: Date): boolean {
  return status === 'ready' && nextAttemptAt !== null && nextAttemptAt <= now;
}

/** Applies every rule for dialing: contact, opt-out, subscription, limit, spacing and window. */
export function getTaskSchedule(
  task: SchedulingFields,
  context: TaskContext,
  recentCalls: RecentCall[],
  now: Date,
): TaskSchedule {
  if (!context.isCallable) return getClosedSchedule('cancelled');
  const { subscriptionActive, timeZone, callingWindow } = context.organization;
  if (!subscriptionActive) return getReadySchedule(null);

  const { phones } = context.contact;
  const calls = recentCalls
    .filter((call) => call.remoteNumber !== null && phones.includes(call.remoteNumber))
    // The call that this task is about to dial must not count against itself.
    .filter((call) => call.taskId !== task.id || call.endedAt !== null);
  const { startsAt, waitReason } = getNextAttempt({
    now,
    timeZone,
    callingWindow,
    notBefore: task.notBefore,
    lastAttemptAt: task.lastAttemptAt,
    outgoingCallCountToday: countOutgoingCallsToday(calls, phones, now, timeZone),
  });

  if (waitReason === null && calls.some((call) => call.endedAt === null)) {
    return getReadySchedule(addMinutes(now, BUSY_CONTACT_DELAY_MIN));
  }
  return getReadySchedule(startsAt, waitReason);
}

export async function scheduleTask(
  firestore: Firestore,
  task: SchedulingFields,
  context: TaskContext,
  now: Date,
): Promise<TaskSchedule> {
  const recentCalls = context.isCallable
    ? await loadRecentCalls(firestore, context.organization.id, context.contact.phones, now)
    : [];
  return getTaskSchedule(task, context, recentCalls, now);
}

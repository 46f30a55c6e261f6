import type { AiTask } from '@callega/core/documents';
import { MAX_ATTEMPTS_PER_TASK } from '@callega/core/scheduling';
import type { Transaction } from 'firebase-admin/firestore';

import { getCollection } from '../../platform/firestore';
import type { Dependencies } from '../../services/Dependencies';
import type { AiCallResult } from '../ai-calls/AiCallResult';
import { getAttemptOutcome } from './getAttemptOutcome';
import { loadTaskContext } from './loadTaskContext';
import { getClosedSchedule, scheduleTask, type TaskSchedule } from './scheduleTask';

const MAX_DIAL_FAILURES_PER_TASK = 3;

/** `decision` is excluded: only the owner sets it. */
type TaskResultFields = Partial<Omit<AiTask, 'decision'>>;

async function scheduleRetry(
  { firestore, clock }: Dependencies,
  transaction: Transaction,
  task: AiTask,
): Promise<TaskSchedule> {
  const context = await loadTaskContext(firestore, transaction, task);
  return scheduleTask(firestore, task, context, clock.now());
}

/** A call that never rang is not an attempt, so this reverts the count of `beginAttempt`. */
async function getDialFailureFields(
  dependencies: Dependencies,
  transaction: Transaction,
  task: AiTask,
): Promise<TaskResultFields> {
  const attemptCount = task.attemptCount - 1;
  const calls = getCollection(dependencies.firestore, task.orgId, 'calls');
  const snapshot = await calls.where('taskId', '==', task.id).count().get();
  const dialFailureCount = snapshot.data().count - attemptCount;
  if (dialFailureCount >= MAX_DIAL_FAILURES_PER_TASK) {
    return { ...getClosedSchedule('failed'), attemptCount };
  }
  return { ...(await scheduleRetry(dependencies, transaction, task)), attemptCount };
}

/** Returns the fields that close `task` after a call, or that schedule its next attempt. */
export async function getTaskResultFields(
  dependencies: Dependencies,
  transaction: Transaction,
  task: AiTask,
  result: AiCallResult,
): Promise<TaskResultFields> {
  const { outcome, isFinal } = getAttemptOutcome(result);
  if (outcome === null) return getDialFailureFields(dependencies, transaction, task);

  const voicemailLeft = task.voicemailLeft || result.voicemailLeft;
  if (isFinal || task.attemptCount >= MAX_ATTEMPTS_PER_TASK) {
    return { ...getClosedSchedule('returned'), outcome, answers: result.answers, voicemailLeft };
  }
  return { ...(await scheduleRetry(dependencies, transaction, task)), voicemailLeft };
}

import type { AiTask, Contact, Organization } from '@callega/core/documents';
import { getAttemptCountToday } from '@callega/core/scheduling';

import { getCollection, SERVER_UPDATED_AT } from '../../platform/firestore';
import type { Dependencies } from '../../services/Dependencies';
import { applyCallProgress, getFailedEnd } from '../calls/applyCallProgress';
import { getSessionReference, loadCallState } from '../calls/callSession';
import { loadTaskContext } from './loadTaskContext';
import { getUnderwaySchedule, isDue, scheduleTask } from './scheduleTask';
import { type AttemptKey, getTaskReference, isCurrentAttempt } from './taskReference';

export interface Attempt {
  task: AiTask;
  organization: Organization;
  contact: Contact;
}

/**
 * Grants one invocation the right to dial a claimed task, and counts the attempt. Returns null to
 * every other invocation. A trigger can be late, so the rules for dialing are applied once more.
 */
export async function beginAttempt(
  { firestore, clock }: Dependencies,
  attemptKey: AttemptKey,
): Promise<Attempt | null> {
  const taskReference = getTaskReference(firestore, attemptKey);
  const callReference = getCollection(firestore, attemptKey.orgId, 'calls').doc(attemptKey.callId);

  return firestore.runTransaction(async (transaction) => {
    const { call, session } = await loadCallState(firestore, transaction, attemptKey);
    if (session.isDialStarted) return null;

    function discardCall(): null {
      const failedState = applyCallProgress({ call, session }, { end: getFailedEnd(call) });
      transaction.update(callReference, { ...failedState.call, ...SERVER_UPDATED_AT });
      return null;
    }

    const task = (await transaction.get(taskReference)).data();
    if (task === undefined || !isCurrentAttempt(task, attemptKey)) return discardCall();

    const context = await loadTaskContext(firestore, transaction, task);
    const now = clock.now();
    const schedule = await scheduleTask(firestore, task, context, now);
    const isNumberCurrent = context.isCallable && context.contact.phones[0] === call.remoteNumber;
    const hasCallTimedOut = call.status !== 'ringing';
    if (hasCallTimedOut || !isNumberCurrent || !isDue(schedule, now)) {
      transaction.update(taskReference, { ...schedule, ...SERVER_UPDATED_AT });
      return discardCall();
    }

    const { organization, contact } = context;
    transaction.set(getSessionReference(firestore, attemptKey), {
      ...session,
      isDialStarted: true,
    });
    transaction.update(taskReference, {
      ...getUnderwaySchedule(now),
      attemptCount: task.attemptCount + 1,
      attemptsToday: getAttemptCountToday(task, now, organization.timeZone) + 1,
      lastAttemptAt: now,
      ...SERVER_UPDATED_AT,
    });
    return { task, organization, contact };
  });
}

import { createRingingCall } from '@callega/core/calls';
import type { Firestore } from 'firebase-admin/firestore';

import { acquireLocks } from '../../platform/acquireLocks';
import { getCollection, SERVER_UPDATED_AT } from '../../platform/firestore';
import type { Dependencies } from '../../services/Dependencies';
import { loadTaskContext } from './loadTaskContext';
import { getClosedSchedule, getUnderwaySchedule, isDue, scheduleTask } from './scheduleTask';
import { getTaskReference, type TaskKey } from './taskReference';

export const MAX_CONCURRENT_AI_CALLS = 3;

const CAPACITY_LOCK_KEY = 'aiCallCapacity';

/** Returns true while `orgId` has fewer than MAX_CONCURRENT_AI_CALLS tasks underway. */
export async function hasCallCapacity(firestore: Firestore, orgId: string): Promise<boolean> {
  const snapshot = await getCollection(firestore, orgId, 'aiTasks')
    .where('status', '==', 'underway')
    .count()
    .get();
  return snapshot.data().count < MAX_CONCURRENT_AI_CALLS;
}

/**
 * Sets a due task underway and creates its Call in one transaction. A task that may no longer be
 * dialed is rescheduled or cancelled; without capacity it stays due.
 */
export async function claimTask(
  { firestore, clock }: Dependencies,
  taskKey: TaskKey,
): Promise<void> {
  const { orgId } = taskKey;
  const taskReference = getTaskReference(firestore, taskKey);

  await firestore.runTransaction(async (transaction) => {
    const task = (await transaction.get(taskReference)).data();
    if (task?.status !== 'ready') return;
    const context = await loadTaskContext(firestore, transaction, task);
    if (!context.isCallable) {
      transaction.update(taskReference, {
        ...getClosedSchedule('cancelled'),
        ...SERVER_UPDATED_AT,
      });
      return;
    }

    const { phones } = context.contact;
    await acquireLocks(firestore, transaction, orgId, [CAPACITY_LOCK_KEY, ...phones]);
    const now = clock.now();
    const schedule = await scheduleTask(firestore, task, context, now);
    if (!isDue(schedule, now)) {
      transaction.update(taskReference, { ...schedule, ...SERVER_UPDATED_AT });
      return;
    }
    if (!(await hasCallCapacity(firestore, orgId))) return;

    const callReference = getCollection(firestore, orgId, 'calls').doc();
    const call = createRingingCall({
      id: callReference.id,
      orgId,
      userId: task.createdBy,
      contactId: task.contactId,
      direction: 'out',
      agent: 'ai',
      taskId: task.id,
      remoteNumber: phones[0],
      startedAt: now,
    });
    transaction.create(callReference, { ...call, ...SERVER_UPDATED_AT });
    transaction.update(taskReference, {
      ...getUnderwaySchedule(now),
      lastCallId: call.id,
      ...SERVER_UPDATED_AT,
    });
  });
}

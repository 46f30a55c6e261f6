import { isDeepStrictEqual } from 'node:util';

import pLimit from 'p-limit';

import { getCollection, SERVER_UPDATED_AT } from '../../platform/firestore';
import type { Dependencies } from '../../services/Dependencies';
import { findContactsByNumber } from '../calls/findContactsByNumber';
import { loadTaskContext } from './loadTaskContext';
import { isDue, scheduleTask } from './scheduleTask';
import { getTaskReference, type TaskKey } from './taskReference';

const MAX_CONCURRENT_TRANSACTIONS = 10;

async function rescheduleTask({ firestore, clock }: Dependencies, taskKey: TaskKey): Promise<void> {
  const taskReference = getTaskReference(firestore, taskKey);
  await firestore.runTransaction(async (transaction) => {
    const task = (await transaction.get(taskReference)).data();
    if (task?.status !== 'ready') return;

    const context = await loadTaskContext(firestore, transaction, task);
    const now = clock.now();
    const schedule = await scheduleTask(firestore, task, context, now);
    // A task that stays due keeps its `nextAttemptAt`, which is its position in the queue.
    const isStillDue = isDue(task, now) && isDue(schedule, now);
    if (isStillDue || isDeepStrictEqual(task, { ...task, ...schedule })) return;
    transaction.update(taskReference, { ...schedule, ...SERVER_UPDATED_AT });
  });
}

/** Recomputes when the ready tasks of `orgId`, or of one of its contacts, will be tried. */
export async function rescheduleReadyTasks(
  dependencies: Dependencies,
  orgId: string,
  contactId?: string,
): Promise<void> {
  let query = getCollection(dependencies.firestore, orgId, 'aiTasks').where(
    'status',
    '==',
    'ready',
  );
  if (contactId !== undefined) query = query.where('contactId', '==', contactId);
  const snapshot = await query.get();
  await pLimit(MAX_CONCURRENT_TRANSACTIONS).map(snapshot.docs, ({ id }) =>
    rescheduleTask(dependencies, { orgId, taskId: id }),
  );
}

/** Reschedules for every contact with `phoneNumber`, after its call count or opt-out changed. */
export async function rescheduleTasksForNumber(
  dependencies: Dependencies,
  orgId: string,
  phoneNumber: string,
): Promise<void> {
  const contacts = await findContactsByNumber(dependencies.firestore, orgId, phoneNumber);
  await Promise.all(contacts.map(({ id }) => rescheduleReadyTasks(dependencies, orgId, id)));
}

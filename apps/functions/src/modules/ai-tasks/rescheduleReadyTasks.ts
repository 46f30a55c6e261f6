import { isDeepStrictEqual } from 'node:util';

import { getCollection, loadDocuments, SERVER_UPDATED_AT } from '../../platform/firestore';
import type { Dependencies } from '../../services/Dependencies';
import { findContactsByNumber } from '../calls/findContactsByNumber';
import { loadRecentCalls } from '../calls/loadRecentCalls';
import { getTaskContext, loadContextDocuments } from './loadTaskContext';
import { getTaskSchedule, isDue } from './scheduleTask';

/** Each batch is one transaction with a fixed number of requests. */
export const RESCHEDULE_BATCH_SIZE = 250;

async function rescheduleBatch(
  { firestore, clock }: Dependencies,
  orgId: string,
  taskIds: string[],
): Promise<void> {
  const collection = getCollection(firestore, orgId, 'aiTasks');
  await firestore.runTransaction(async (transaction) => {
    const tasks = await loadDocuments(transaction, collection, taskIds);
    const contactIds = tasks.map((task) => task.contactId);
    const documents = await loadContextDocuments(firestore, transaction, orgId, contactIds);
    const now = clock.now();
    const phones = documents.contacts.flatMap((contact) => contact.phones);
    const calls = await loadRecentCalls(firestore, orgId, phones, now);

    for (const task of tasks.filter(({ status }) => status === 'ready')) {
      const schedule = getTaskSchedule(task, getTaskContext(documents, task.contactId), calls, now);
      // A task that stays due keeps its `nextAttemptAt`, which is its position in the queue.
      const isStillDue = isDue(task, now) && isDue(schedule, now);
      if (isStillDue || isDeepStrictEqual(task, { ...task, ...schedule })) continue;
      transaction.update(collection.doc(task.id), { ...schedule, ...SERVER_UPDATED_AT });
    }
  });
}

/** Recomputes when the ready tasks of `orgId`, or of one of its contacts, will be tried. */
export async function rescheduleReadyTasks(
  dependencies: Dependencies,
  orgId: string,
  contactId?: string,
): Promise<void> {
  const tasks = getCollection(dependencies.firestore, orgId, 'aiTasks');
  let query = tasks.where('status', '==', 'ready');
  if (contactId !== undefined) query = query.where('contactId', '==', contactId);
  const taskIds = (await query.select().get()).docs.map(({ id }) => id);
  for (let index = 0; index < taskIds.length; index += RESCHEDULE_BATCH_SIZE) {
    await rescheduleBatch(dependencies, orgId, taskIds.slice(index, index + RESCHEDULE_BATCH_SIZE));
  }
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

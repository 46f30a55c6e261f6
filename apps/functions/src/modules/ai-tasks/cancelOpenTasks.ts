import { isTaskOpen } from '@callega/core/scheduling';

import { SERVER_UPDATED_AT } from '../../platform/firestore';
import type { Dependencies } from '../../services/Dependencies';
import { queryOpenTasks } from './queryOpenTasks';
import { getClosedSchedule } from './scheduleTask';

/** Cancels the open tasks of a deleted contact. A call that was already dialed runs to its end. */
export async function cancelOpenTasks(
  { firestore }: Dependencies,
  orgId: string,
  contactId: string,
): Promise<void> {
  const snapshot = await queryOpenTasks(firestore, orgId, contactId);
  for (const { ref } of snapshot.docs) {
    await firestore.runTransaction(async (transaction) => {
      const task = (await transaction.get(ref)).data();
      if (task === undefined || !isTaskOpen(task)) return;
      transaction.update(ref, { ...getClosedSchedule('cancelled'), ...SERVER_UPDATED_AT });
    });
  }
}

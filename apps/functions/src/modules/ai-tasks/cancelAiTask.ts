import type { CallableRequest } from '@callega/core/api';

import { SERVER_UPDATED_AT } from '../../platform/firestore';
import { assertOwner, assertSubscriptionActive, type Member } from '../../platform/membership';
import { createRefusal } from '../../platform/refusals';
import type { Dependencies } from '../../services/Dependencies';
import { getClosedSchedule } from './scheduleTask';
import { getTaskReference } from './taskReference';

export async function cancelAiTask(
  { firestore }: Dependencies,
  { user, organization }: Member,
  { taskId }: CallableRequest<'cancelAiTask'>,
): Promise<void> {
  assertSubscriptionActive(organization);
  const taskReference = getTaskReference(firestore, { orgId: organization.id, taskId });

  await firestore.runTransaction(async (transaction) => {
    const task = (await transaction.get(taskReference)).data();
    if (task === undefined) throw createRefusal('notFound', `No task has taskId ${taskId}`);
    assertOwner(user, task.createdBy);
    if (task.status === 'cancelled') return;
    if (task.status !== 'ready') {
      throw createRefusal('taskNotReady', `taskId ${taskId} has status ${task.status}`);
    }
    transaction.update(taskReference, { ...getClosedSchedule('cancelled'), ...SERVER_UPDATED_AT });
  });
}

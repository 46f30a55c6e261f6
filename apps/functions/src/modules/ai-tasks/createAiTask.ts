import type { CallableRequest } from '@callega/core/api';
import type { AiTask, User } from '@callega/core/documents';
import { getInstructionsError } from '@callega/core/script';

import { acquireLocks } from '../../platform/acquireLocks';
import { SERVER_UPDATED_AT } from '../../platform/firestore';
import { assertOwner, assertSubscriptionActive, type Member } from '../../platform/membership';
import { createRefusal } from '../../platform/refusals';
import type { Dependencies } from '../../services/Dependencies';
import { dispatchOrganizations } from './dispatchDueTasks';
import { loadTaskContext } from './loadTaskContext';
import { queryOpenTasks } from './queryOpenTasks';
import { scheduleTask, type TaskSchedule } from './scheduleTask';
import { getTaskReference } from './taskReference';

function createUnscheduledTask(
  user: User,
  request: CallableRequest<'createAiTask'>,
  now: Date,
): Omit<AiTask, keyof TaskSchedule | 'serverUpdatedAt'> {
  return {
    id: request.taskId,
    orgId: user.orgId,
    createdBy: user.id,
    contactId: request.contactId,
    type: request.type,
    instructions: request.instructions,
    notBefore: request.notBefore === null ? now : new Date(request.notBefore),
    attemptCount: 0,
    attemptsToday: 0,
    lastAttemptAt: null,
    lastCallId: null,
    voicemailLeft: false,
    outcome: null,
    answers: [],
    decision: null,
    createdAt: now,
    updatedAt: null,
  };
}

async function insertTask(
  { firestore, clock }: Dependencies,
  user: User,
  request: CallableRequest<'createAiTask'>,
): Promise<void> {
  const task = createUnscheduledTask(user, request, clock.now());
  const { orgId, contactId } = task;
  const taskReference = getTaskReference(firestore, { orgId, taskId: task.id });

  await firestore.runTransaction(async (transaction) => {
    const existingTask = (await transaction.get(taskReference)).data();
    if (existingTask !== undefined) {
      assertOwner(user, existingTask.createdBy);
      return;
    }
    const context = await loadTaskContext(firestore, transaction, task);
    if (!context.isCallable) {
      const { refusalReason } = context;
      throw createRefusal(refusalReason, `contactId ${contactId} is refused: ${refusalReason}`);
    }
    assertSubscriptionActive(context.organization);

    await acquireLocks(firestore, transaction, orgId, [`openTask-${contactId}`]);
    if (!(await queryOpenTasks(firestore, orgId, contactId)).empty) {
      throw createRefusal('openTaskExists', `contactId ${contactId} already has an open task`);
    }
    const schedule = await scheduleTask(firestore, task, context, task.createdAt);
    transaction.create(taskReference, { ...task, ...schedule, ...SERVER_UPDATED_AT });
  });
}

export async function createAiTask(
  dependencies: Dependencies,
  { user }: Member,
  request: CallableRequest<'createAiTask'>,
): Promise<void> {
  const instructionsError = getInstructionsError(request.instructions);
  if (instructionsError !== null) throw createRefusal('invalidInstructions', instructionsError);
  await insertTask(dependencies, user, request);
  await dispatchOrganizations(dependencies, [user.orgId]);
}

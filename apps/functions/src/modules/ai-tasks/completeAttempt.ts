import type { Call } from '@callega/core/documents';
import type { Transaction } from 'firebase-admin/firestore';

import { getCollection, SERVER_UPDATED_AT } from '../../platform/firestore';
import type { Dependencies } from '../../services/Dependencies';
import type { AiCallResult } from '../ai-calls/AiCallResult';
import { loadCallState } from '../calls/callSession';
import { getAttentionFields } from '../calls/getAttentionFields';
import { getAttemptOutcome } from './getAttemptOutcome';
import { getTaskResultFields } from './getTaskResultFields';
import { notifyTaskOwner } from './notifyTaskOwner';
import { type AttemptKey, getTaskReference, isCurrentAttempt } from './taskReference';

function writeAttentionAndOptOut(
  { firestore, clock }: Dependencies,
  transaction: Transaction,
  call: Call,
  result: AiCallResult,
): void {
  const { id: callId, orgId, remoteNumber } = call;
  const { attentionReason } = getAttemptOutcome(result);
  if (attentionReason === undefined) return;

  transaction.update(getCollection(firestore, orgId, 'calls').doc(callId), {
    ...getAttentionFields(call, attentionReason),
    ...SERVER_UPDATED_AT,
  });
  if (attentionReason === 'optedOut' && remoteNumber !== null) {
    transaction.set(getCollection(firestore, orgId, 'optOuts').doc(remoteNumber), {
      id: remoteNumber,
      orgId,
      callId,
      createdAt: clock.now(),
      deletedAt: null,
      ...SERVER_UPDATED_AT,
    });
  }
}

/**
 * Returns the task to its owner or schedules its next attempt. A refusal or an opt-out is
 * recorded even when the task was cancelled during the call.
 */
export async function completeAttempt(
  dependencies: Dependencies,
  attemptKey: AttemptKey,
  result: AiCallResult,
): Promise<void> {
  const { firestore } = dependencies;
  const taskReference = getTaskReference(firestore, attemptKey);

  const updatedTask = await firestore.runTransaction(async (transaction) => {
    const { call } = await loadCallState(firestore, transaction, attemptKey);
    const task = (await transaction.get(taskReference)).data();
    if (task === undefined || !isCurrentAttempt(task, attemptKey)) {
      writeAttentionAndOptOut(dependencies, transaction, call, result);
      return null;
    }
    const fields = await getTaskResultFields(dependencies, transaction, task, result);
    transaction.update(taskReference, { ...fields, ...SERVER_UPDATED_AT });
    writeAttentionAndOptOut(dependencies, transaction, call, result);
    return { ...task, ...fields };
  });

  if (updatedTask?.status === 'returned' || updatedTask?.status === 'failed') {
    await notifyTaskOwner(dependencies, updatedTask);
  }
}

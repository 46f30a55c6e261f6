import { isDeepStrictEqual } from 'node:util';

import type { CallKey } from '@callega/core/api';
import type { Call } from '@callega/core/documents';

import { getCollection, SERVER_UPDATED_AT } from '../../platform/firestore';
import type { Dependencies } from '../../services/Dependencies';
import { rescheduleTasksForNumber } from '../ai-tasks/rescheduleReadyTasks';
import { notifyUser } from '../notifications/notifyUser';
import { expectRecording } from '../processing/expectRecording';
import { applyCallProgress, type CallProgress } from './applyCallProgress';
import { type CallState, getSessionReference, loadCallState } from './callSession';

async function handleCallEnd(dependencies: Dependencies, call: Call): Promise<void> {
  const { id: callId, orgId, userId } = call;
  if (call.direction === 'in' && call.status === 'missed') {
    await notifyUser(dependencies, { orgId, userId, data: { type: 'missedCall', callId } });
  }
  if (call.direction === 'out' && call.remoteNumber !== null) {
    await rescheduleTasksForNumber(dependencies, orgId, call.remoteNumber);
  }
}

/** Applies the progress that `getProgress` derives from the stored state, in one transaction. */
export async function recordCallProgress(
  dependencies: Dependencies,
  { orgId, callId }: CallKey,
  getProgress: (state: CallState) => CallProgress,
): Promise<void> {
  const { firestore } = dependencies;
  const callKey = { orgId, callId };

  const { call, previousStatus } = await firestore.runTransaction(async (transaction) => {
    const previous = await loadCallState(firestore, transaction, callKey);
    const next = applyCallProgress(previous, getProgress(previous));
    if (!isDeepStrictEqual(next.session, previous.session)) {
      transaction.set(getSessionReference(firestore, callKey), next.session);
    }
    if (!isDeepStrictEqual(next.call, previous.call)) {
      const callReference = getCollection(firestore, orgId, 'calls').doc(callId);
      transaction.update(callReference, { ...next.call, ...SERVER_UPDATED_AT });
    }
    return { call: next.call, previousStatus: previous.call.status };
  });

  if (call.status === 'completed') await expectRecording(dependencies, callKey);
  if (call.endedAt !== null && call.status !== previousStatus) {
    await handleCallEnd(dependencies, call);
  }
}

import type { CallKey } from '@callega/core/api';
import type { Call } from '@callega/core/documents';
import type { Transaction } from 'firebase-admin/firestore';

import { getCollection, SERVER_UPDATED_AT } from '../../platform/firestore';
import { createRefusal } from '../../platform/refusals';
import type { Dependencies } from '../../services/Dependencies';
import { notifyUser } from '../notifications/notifyUser';
import { getProcessingFields } from './getProcessingFields';
import { createRecordingState, getStateReference, type RecordingState } from './recordingState';

interface Recording {
  call: Call;
  state: RecordingState;
}

export interface RecordingChanges {
  state: Partial<RecordingState>;
  call?: Partial<Call>;
}

/** Returns null to leave the recording as it is. May add its own writes to `transaction`. */
export type GetChanges = (
  recording: Recording,
  transaction: Transaction,
) => RecordingChanges | null | Promise<RecordingChanges | null>;

/**
 * Applies the result of `getChanges` to a call and its recording state in one transaction, and
 * notifies the owner when processing has failed. A deleted recording is never changed.
 */
export async function updateRecording(
  dependencies: Dependencies,
  { orgId, callId }: CallKey,
  getChanges: GetChanges,
): Promise<Recording> {
  const { firestore } = dependencies;
  const callReference = getCollection(firestore, orgId, 'calls').doc(callId);
  const stateReference = getStateReference(firestore, { orgId, callId });

  const { hasFailed, ...recording } = await firestore.runTransaction(async (transaction) => {
    const call = (await transaction.get(callReference)).data();
    if (call === undefined) throw createRefusal('notFound', `callId ${callId} does not exist`);
    const state = (await transaction.get(stateReference)).data() ?? createRecordingState(call);
    const isDeleted = call.recordingDeletedAt !== null;
    const changes = isDeleted ? null : await getChanges({ call, state }, transaction);
    if (changes === null) return { call, state, hasFailed: false };

    const nextState = { ...state, ...changes.state };
    const { reviewedAt, attentionReasons } = call;
    if (reviewedAt !== null) nextState.review = { reviewedAt, attentionReasons };
    const processingFields = getProcessingFields({ ...call, ...changes.call }, nextState);
    const callFields = { ...changes.call, ...processingFields };
    transaction.set(stateReference, nextState);
    if (Object.keys(callFields).length > 0) {
      transaction.update(callReference, { ...callFields, ...SERVER_UPDATED_AT });
    }
    return {
      call: { ...call, ...callFields },
      state: nextState,
      hasFailed: callFields.processing === 'failed',
    };
  });

  if (hasFailed) {
    const { userId } = recording.call;
    await notifyUser(dependencies, { orgId, userId, data: { type: 'processingFailed', callId } });
  }
  return recording;
}

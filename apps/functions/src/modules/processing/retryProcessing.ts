import type { CallableRequest } from '@callega/core/api';

import { assertOwner, assertSubscriptionActive, type Member } from '../../platform/membership';
import { createRefusal } from '../../platform/refusals';
import type { Dependencies } from '../../services/Dependencies';
import { createJob } from './jobs/jobDocuments';
import { getUploadDeadline } from './recordingState';
import { updateRecording } from './updateRecording';

const NO_ERRORS = { transcriptError: null, playbackError: null };

/** Repeats the steps that failed. Does nothing unless the call's processing is `failed`. */
export async function retryProcessing(
  dependencies: Dependencies,
  { user, organization }: Member,
  { callId }: CallableRequest<'retryProcessing'>,
): Promise<void> {
  assertSubscriptionActive(organization);
  const callKey = { orgId: organization.id, callId };
  const recording = await updateRecording(dependencies, callKey, ({ call, state }, transaction) => {
    assertOwner(user, call.userId);
    if (call.processing !== 'failed') return null;

    const { source } = state;
    if (source === null) {
      const deadlineAt = getUploadDeadline(dependencies.clock.now());
      return { state: { uploadStatus: 'retryRequested', deadlineAt } };
    }
    if (state.playbackError !== null) {
      createJob(dependencies, transaction, { ...callKey, type: 'playback', source });
    }
    if (state.stage === 'done') return { state: NO_ERRORS };
    createJob(dependencies, transaction, { ...callKey, type: 'transcript', source });
    return { state: { ...NO_ERRORS, stage: 'transcribing' } };
  });
  if (recording.call.recordingDeletedAt !== null) {
    throw createRefusal('recordingUnavailable', `The recording of callId ${callId} was deleted`);
  }
}

import type { CallKey } from '@callega/core/api';
import { addMinutes } from 'date-fns/addMinutes';
import * as logger from 'firebase-functions/logger';

import { getCollection } from '../../platform/firestore';
import type { Dependencies } from '../../services/Dependencies';
import { getJobs } from './jobs/jobDocuments';
import { listObjectKeys } from './objectKeys';
import { createRecordingState, getSavedChunks } from './recordingState';
import { updateRecording } from './updateRecording';

/** By this time every upload URL has expired and every running job has ended. */
const FINAL_PURGE_DELAY_MIN = 30;

/** Deletes the call's jobs, so that no chunk is saved afterwards, then its chunks and audio. */
export async function purgeRecording(
  { firestore, recordingStore }: Dependencies,
  callKey: CallKey,
): Promise<void> {
  const { orgId, callId } = callKey;
  const jobQuery = getJobs(firestore).where('orgId', '==', orgId).where('callId', '==', callId);
  for (const job of (await jobQuery.get()).docs) await job.ref.delete();
  await firestore.recursiveDelete(getSavedChunks(firestore, callKey));
  await Promise.all(listObjectKeys(callKey).map((key) => recordingStore.deleteObject(key)));
}

/**
 * Removes the audio and the transcript, and cancels the call's jobs. The summary and the action
 * items remain. failTimedOutProcessing repeats the purge later, until it succeeds.
 */
export async function eraseRecording(dependencies: Dependencies, callKey: CallKey): Promise<void> {
  const { firestore, clock } = dependencies;
  const { orgId, callId } = callKey;
  await updateRecording(dependencies, callKey, ({ call }, transaction) => {
    transaction.delete(getCollection(firestore, orgId, 'transcripts').doc(callId));

    const deadlineAt = addMinutes(clock.now(), FINAL_PURGE_DELAY_MIN);
    return {
      state: { ...createRecordingState(call), stage: 'done', deadlineAt },
      call: { recordingUrl: null, recordingDeletedAt: clock.now() },
    };
  });
  try {
    await purgeRecording(dependencies, callKey);
  } catch (error) {
    logger.error(`Purging callId ${callId} failed and will be retried`, error);
  }
}

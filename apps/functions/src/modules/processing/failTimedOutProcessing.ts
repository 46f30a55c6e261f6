import type { Query } from 'firebase-admin/firestore';

import type { Dependencies } from '../../services/Dependencies';
import { purgeRecording } from './eraseRecording';
import { failJob } from './jobs/finishJob';
import { getJobs } from './jobs/jobDocuments';
import { getRecordingStates, getStateReference, type RecordingState } from './recordingState';
import { updateRecording } from './updateRecording';

/** Bounds one run. The next run handles the remaining documents. */
const BATCH_SIZE = 100;

async function listExpired<Document>(collection: Query<Document>, now: Date): Promise<Document[]> {
  const snapshot = await collection.where('deadlineAt', '<=', now).limit(BATCH_SIZE).get();
  return snapshot.docs.map((document) => document.data());
}

function getTimeoutChanges({ uploadStatus, stage }: RecordingState): Partial<RecordingState> {
  if (uploadStatus !== 'uploaded') return { uploadStatus: 'failed' };
  return stage === 'pending' ? { transcriptError: 'timeout' } : {};
}

async function expireRecording(
  dependencies: Dependencies,
  expiredState: RecordingState,
  now: Date,
): Promise<void> {
  const isExpired = ({ deadlineAt }: RecordingState): boolean =>
    deadlineAt !== null && deadlineAt <= now;
  const recording = await updateRecording(dependencies, expiredState, ({ state }) =>
    isExpired(state) ? { state: { ...getTimeoutChanges(state), deadlineAt: null } } : null,
  );
  if (recording.call.recordingDeletedAt !== null && isExpired(recording.state)) {
    await purgeRecording(dependencies, expiredState);
    await getStateReference(dependencies.firestore, expiredState).delete();
  }
}

/**
 * Restarts or fails crashed jobs, fails uploads that never arrived, and completes deletions.
 * An error for one call does not skip the others.
 */
export async function failTimedOutProcessing(dependencies: Dependencies): Promise<void> {
  const { firestore, clock } = dependencies;
  const now = clock.now();
  const errors: unknown[] = [];
  for (const job of await listExpired(getJobs(firestore), now)) {
    await failJob(dependencies, job, 'timeout').catch((error: unknown) => errors.push(error));
  }
  for (const state of await listExpired(getRecordingStates(firestore), now)) {
    await expireRecording(dependencies, state, now).catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0) throw new AggregateError(errors, errors.join('; '));
}

import type { Query } from 'firebase-admin/firestore';

import { listDocuments } from '../../platform/firestore';
import { runIsolatedJobs } from '../../platform/runIsolatedJobs';
import type { Dependencies } from '../../services/Dependencies';
import { purgeRecording } from './eraseRecording';
import { failJob } from './jobs/finishJob';
import { getJobs } from './jobs/jobDocuments';
import { getRecordingStates, getStateReference, type RecordingState } from './recordingState';
import { updateRecording } from './updateRecording';

/** Bounds one run. The next run handles the remaining documents. */
const BATCH_SIZE = 100;

function listExpired<Document>(collection: Query<Document>, now: Date): Promise<Document[]> {
  return listDocuments(collection.where('deadlineAt', '<=', now).limit(BATCH_SIZE));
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

/** Restarts or fails crashed jobs, fails uploads that never arrived, and completes deletions. */
export async function failTimedOutProcessing(dependencies: Dependencies): Promise<void> {
  const now = dependencies.clock.now();
  const jobs = await listExpired(getJobs(dependencies.firestore), now);
  await runIsolatedJobs('failJob', jobs, (job) => failJob(dependencies, job, 'timeout'));
  const states = await listExpired(getRecordingStates(dependencies.firestore), now);
  await runIsolatedJobs('expireRecording', states, (state) =>
    expireRecording(dependencies, state, now),
  );
}

import type { Call, ProcessingError } from '@callega/core/documents';

import type { Dependencies } from '../../../services/Dependencies';
import { type GetChanges, updateRecording } from '../updateRecording';
import { createJob, getJobs, isJobActive, type Job } from './jobDocuments';

/** The transcriber adapter does its own retries, and invalid audio stays invalid. */
const TRANSIENT_ERRORS: ProcessingError[] = ['timeout', 'internal'];
const MAX_RESTART_COUNT = 1;

/** Deletes `job` and applies its result atomically. Does nothing when `job` was cancelled. */
export async function finishJob(
  dependencies: Dependencies,
  job: Job,
  getChanges: GetChanges,
): Promise<Call> {
  const { firestore } = dependencies;
  const { call } = await updateRecording(dependencies, job, async (recording, transaction) => {
    if (!(await isJobActive(firestore, transaction, job))) return null;
    const changes = await getChanges(recording, transaction);
    transaction.delete(getJobs(firestore).doc(job.id));
    return changes;
  });
  return call;
}

/** Replaces `job` with a new one, which triggers processCall again. */
export async function restartJob(
  dependencies: Dependencies,
  job: Job,
  failureCount = 0,
): Promise<void> {
  await finishJob(dependencies, job, (_, transaction) => {
    createJob(dependencies, transaction, job, failureCount);
    return null;
  });
}

/** Restarts `job` after a first transient error, and otherwise records `error`. */
export async function failJob(
  dependencies: Dependencies,
  job: Job,
  error: ProcessingError,
): Promise<void> {
  if (TRANSIENT_ERRORS.includes(error) && job.failureCount < MAX_RESTART_COUNT) {
    return restartJob(dependencies, job, job.failureCount + 1);
  }
  const state = job.type === 'transcript' ? { transcriptError: error } : { playbackError: error };
  await finishJob(dependencies, job, () => ({ state }));
}

import { dateTimeSchema } from '@callega/core/documents';
import { addMinutes } from 'date-fns/addMinutes';
import type { CollectionReference, Firestore, Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import { createConverter } from '../../../platform/firestore';
import type { Dependencies } from '../../../services/Dependencies';
import { recordingSourceSchema } from '../recordingState';

export const JOB_COLLECTION = 'processingJobs';

/** Longer than the function's timeout, so a job past its deadline is no longer running. */
const JOB_TIMEOUT_MIN = 10;

/**
 * One run of processCall. Its creation triggers the function, and it is deleted when the run ends
 * or is cancelled. A run writes only in transactions that find its document.
 */
const jobSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  callId: z.string(),
  type: z.enum(['transcript', 'playback']),
  source: recordingSourceSchema,
  /** The number of directly preceding runs that failed. */
  failureCount: z.int(),
  isClaimed: z.boolean(),
  deadlineAt: dateTimeSchema,
});
export type Job = z.infer<typeof jobSchema>;

export class JobCancelledError extends Error {
  override name = 'JobCancelledError';
}

export function getJobs(firestore: Firestore): CollectionReference<Job, Job> {
  return firestore.collection(JOB_COLLECTION).withConverter(createConverter(jobSchema));
}

export function createJob(
  { firestore, clock }: Dependencies,
  transaction: Transaction,
  { orgId, callId, type, source }: Pick<Job, 'orgId' | 'callId' | 'type' | 'source'>,
  failureCount = 0,
): void {
  const reference = getJobs(firestore).doc();
  transaction.create(reference, {
    id: reference.id,
    orgId,
    callId,
    type,
    source,
    failureCount,
    isClaimed: false,
    deadlineAt: addMinutes(clock.now(), JOB_TIMEOUT_MIN),
  });
}

/** Returns null when the job was cancelled, or claimed by another delivery of its trigger. */
export function claimJob({ firestore, clock }: Dependencies, jobId: string): Promise<Job | null> {
  const reference = getJobs(firestore).doc(jobId);
  return firestore.runTransaction(async (transaction) => {
    const job = (await transaction.get(reference)).data();
    if (job === undefined || job.isClaimed) return null;
    const claim = { isClaimed: true, deadlineAt: addMinutes(clock.now(), JOB_TIMEOUT_MIN) };
    transaction.update(reference, claim);
    return { ...job, ...claim };
  });
}

export async function isJobActive(
  firestore: Firestore,
  transaction: Transaction,
  job: Job,
): Promise<boolean> {
  const snapshot = await transaction.get(getJobs(firestore).doc(job.id));
  return snapshot.exists;
}

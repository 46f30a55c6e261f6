import { JOB_COLLECTION } from '@callega/functions/src/modules/processing/jobs/jobDocuments';
import type { Firestore } from 'firebase-admin/firestore';

/**
 * Starts a `processCall` process for each of a call's two jobs, so that the first summary is as
 * fast as later ones. The trigger treats a deleted job as cancelled.
 */
export async function warmProcessCall(firestore: Firestore): Promise<void> {
  const jobs = firestore.collection(JOB_COLLECTION);
  for (const job of await Promise.all([jobs.add({}), jobs.add({})])) await job.delete();
}

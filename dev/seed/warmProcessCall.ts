import { JOB_COLLECTION } from '@callega/functions/src/modules/processing/jobs/jobDocuments';
import type { Firestore } from 'firebase-admin/firestore';

/**
 * Starts the `processCall` process, so that the first summary is as fast as later ones. The
 * trigger treats a deleted job as cancelled.
 */
export async function warmProcessCall(firestore: Firestore): Promise<void> {
  const job = await firestore.collection(JOB_COLLECTION).add({});
  await job.delete();
}

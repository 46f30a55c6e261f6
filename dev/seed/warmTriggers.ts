import { JOB_COLLECTION } from '@callega/functions/src/modules/processing/jobs/jobDocuments';
import { getCollection, SERVER_UPDATED_AT } from '@callega/functions/src/platform/firestore';
import type { Firestore } from 'firebase-admin/firestore';

/** Starts the process of each Firestore trigger, with writes that give it nothing to do. */
export async function warmTriggers(firestore: Firestore, orgId: string): Promise<void> {
  // `processCall` treats a deleted job as cancelled.
  const job = await firestore.collection(JOB_COLLECTION).add({});
  await job.delete();
  for (const name of ['users', 'contacts', 'calls', 'aiTasks'] as const) {
    const [document] = (await getCollection(firestore, orgId, name).limit(1).get()).docs;
    await document?.ref.update(SERVER_UPDATED_AT);
  }
}

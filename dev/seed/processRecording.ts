import { setTimeout as delay } from 'node:timers/promises';

import { getJobs } from '@callega/functions/src/modules/processing/jobs/jobDocuments';
import { processCall } from '@callega/functions/src/modules/processing/processCall';
import type { Dependencies } from '@callega/functions/src/services/Dependencies';

const POLL_INTERVAL_MS = 100;
const TIMEOUT_MS = 10 * 60 * 1000;

/** Waits for the upload, then runs the jobs that the `processCall` trigger runs elsewhere. */
export async function processRecording(dependencies: Dependencies): Promise<void> {
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  const jobs = getJobs(dependencies.firestore);
  while ((await jobs.get()).empty) await delay(POLL_INTERVAL_MS, undefined, { signal });
  for (const job of await jobs.listDocuments()) await processCall(dependencies, job.id, signal);
}

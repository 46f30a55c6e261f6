import * as logger from 'firebase-functions/logger';
import pLimit from 'p-limit';

const MAX_CONCURRENT_JOBS = 10;

/** Runs `runJob` for each item. A failed job is logged and does not stop the others. */
export async function runIsolatedJobs<Item>(
  jobName: string,
  items: Iterable<Item>,
  runJob: (item: Item) => Promise<void>,
): Promise<void> {
  await pLimit(MAX_CONCURRENT_JOBS).map(items, (item) =>
    runJob(item).catch((error: unknown) => logger.error(`${jobName} failed`, error)),
  );
}

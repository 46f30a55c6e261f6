import { getCollectionGroup } from '../../platform/firestore';
import { runIsolatedJobs } from '../../platform/runIsolatedJobs';
import type { Dependencies } from '../../services/Dependencies';
import { failAttempt } from './failAttempt';

/** Fails the tasks whose `runAiCall` invocation crashed or never started. */
export async function failTimedOutTasks(dependencies: Dependencies): Promise<void> {
  const snapshot = await getCollectionGroup(dependencies.firestore, 'aiTasks')
    .where('status', '==', 'underway')
    .where('deadlineAt', '<', dependencies.clock.now())
    .get();
  await runIsolatedJobs('failAttempt', snapshot.docs, async (document) => {
    const { orgId, id: taskId, lastCallId: callId } = document.data();
    if (callId === null) throw new Error(`lastCallId is null for underway taskId ${taskId}`);
    await failAttempt(dependencies, { orgId, taskId, callId });
  });
}

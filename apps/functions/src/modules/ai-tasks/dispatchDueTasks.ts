import type { AiTask } from '@callega/core/documents';
import type { Query } from 'firebase-admin/firestore';

import { getCollection, getCollectionGroup, listDocuments } from '../../platform/firestore';
import { runIsolatedJobs } from '../../platform/runIsolatedJobs';
import type { Dependencies } from '../../services/Dependencies';
import { claimTask, hasCallCapacity } from './claimTask';
import { runWithDispatchLease } from './runWithDispatchLease';

function filterDueTasks(tasks: Query<AiTask, AiTask>, now: Date): Query<AiTask, AiTask> {
  return tasks
    .where('status', '==', 'ready')
    .where('nextAttemptAt', '<=', now)
    .orderBy('nextAttemptAt');
}

async function claimDueTasks(dependencies: Dependencies, orgId: string): Promise<void> {
  const { firestore, clock } = dependencies;
  const tasks = getCollection(firestore, orgId, 'aiTasks');
  while (await hasCallCapacity(firestore, orgId)) {
    const [oldestTask] = (await filterDueTasks(tasks, clock.now()).limit(1).get()).docs;
    if (oldestTask === undefined) return;
    const hasRun = await runWithDispatchLease(firestore, orgId, () =>
      claimTask(dependencies, { orgId, taskId: oldestTask.id }),
    );
    // The lease's holder queries again after its claim, so it takes the remaining tasks.
    if (!hasRun) return;
  }
}

/**
 * Claims due tasks up to each organization's own capacity, so one backlog delays no other
 * organization. Never rejects: a task that could not be claimed is still due at the next run.
 */
export async function dispatchOrganizations(
  dependencies: Dependencies,
  orgIds: Iterable<string>,
): Promise<void> {
  await runIsolatedJobs('claimDueTasks', orgIds, (orgId) => claimDueTasks(dependencies, orgId));
}

export async function dispatchDueTasks(dependencies: Dependencies): Promise<void> {
  const { firestore, clock } = dependencies;
  const query = filterDueTasks(getCollectionGroup(firestore, 'aiTasks'), clock.now());
  const orgIds = new Set((await listDocuments(query)).map((task) => task.orgId));
  await dispatchOrganizations(dependencies, orgIds);
}

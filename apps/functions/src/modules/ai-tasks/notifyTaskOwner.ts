import type { AiTask } from '@callega/core/documents';

import type { Dependencies } from '../../services/Dependencies';
import { notifyUser } from '../notifications/notifyUser';

/** Tells the owner that `task` has returned or failed. */
export async function notifyTaskOwner(dependencies: Dependencies, task: AiTask): Promise<void> {
  await notifyUser(dependencies, {
    orgId: task.orgId,
    userId: task.createdBy,
    data: { type: 'taskReturned', taskId: task.id },
  });
}

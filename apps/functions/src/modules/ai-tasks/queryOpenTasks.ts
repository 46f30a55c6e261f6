import type { AiTask } from '@callega/core/documents';
import { OPEN_TASK_STATUSES } from '@callega/core/scheduling';
import type { Firestore, QuerySnapshot } from 'firebase-admin/firestore';

import { getCollection } from '../../platform/firestore';

export function queryOpenTasks(
  firestore: Firestore,
  orgId: string,
  contactId: string,
): Promise<QuerySnapshot<AiTask, AiTask>> {
  return getCollection(firestore, orgId, 'aiTasks')
    .where('contactId', '==', contactId)
    .where('status', 'in', OPEN_TASK_STATUSES)
    .get();
}

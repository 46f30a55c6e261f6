import type { AiTask } from '@callega/core/documents';
import { isTaskOpen } from '@callega/core/scheduling';

import { useDocuments } from '../../sync';

export function useOpenTask(contactId: string): AiTask | undefined {
  return useDocuments('aiTasks').find((task) => task.contactId === contactId && isTaskOpen(task));
}

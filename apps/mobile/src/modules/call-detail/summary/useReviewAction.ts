import type { Call } from '@callega/core/documents';

import type { ButtonAction } from '../../../components';
import { showSaveError } from '../../../services/showErrors';
import { useDocument, useEdits } from '../../../sync';
import { isTaskReturned } from '../../ai-tasks/taskSelectors';
import { useOwnership } from '../../organization/useOwnership';

/** Returns "Mark reviewed", unless there is nothing to review or a task decision reviews the call. */
export function useReviewAction(call: Call): ButtonAction | undefined {
  const { reviewCall } = useEdits();
  const { canEdit } = useOwnership(call.userId);
  const task = useDocument('aiTasks', call.taskId);
  if (!call.needsAttention || !canEdit || (task && isTaskReturned(task))) return undefined;
  return { label: 'Mark reviewed', onPress: () => reviewCall(call.id).catch(showSaveError) };
}

import { aiTaskSchema } from '@callega/core/documents';
import { onDocumentUpdated } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';

import { createMemberCallable } from '../../platform/callables';
import type { FunctionMap } from '../../platform/FunctionMap';
import type { GetDependencies } from '../../services/Dependencies';
import { cancelAiTask } from './cancelAiTask';
import { clearOptOut } from './clearOptOut';
import { createAiTask } from './createAiTask';
import { dispatchDueTasks } from './dispatchDueTasks';
import { runAiCall } from './runAiCall';
import { AI_CALL_TIMEOUT_SEC } from './scheduleTask';

const RUN_AI_CALL_OPTIONS = {
  document: 'organizations/{orgId}/aiTasks/{taskId}',
  timeoutSeconds: AI_CALL_TIMEOUT_SEC,
  // Each call holds a WebRTC connection of about 100 MB and sends audio in real time.
  memory: '1GiB',
  concurrency: 4,
  retry: true,
} as const;

export function createAiTaskFunctions(
  getDependencies: GetDependencies,
): FunctionMap<'createAiTask' | 'cancelAiTask' | 'clearOptOut' | 'dispatchDueTasks' | 'runAiCall'> {
  return {
    createAiTask: createMemberCallable(getDependencies, 'createAiTask', createAiTask),
    cancelAiTask: createMemberCallable(getDependencies, 'cancelAiTask', cancelAiTask),
    clearOptOut: createMemberCallable(getDependencies, 'clearOptOut', clearOptOut),
    dispatchDueTasks: onSchedule('every 1 minutes', () => dispatchDueTasks(getDependencies())),
    runAiCall: onDocumentUpdated(RUN_AI_CALL_OPTIONS, async ({ data, params }) => {
      if (data === undefined) return;
      // Only `claimTask` changes `lastCallId`.
      const callId = aiTaskSchema.parse(data.after.data()).lastCallId;
      if (callId === null || callId === data.before.get('lastCallId')) return;
      await runAiCall(getDependencies(), { ...params, callId });
    }),
  };
}

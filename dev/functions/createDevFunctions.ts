import { createFunctions } from '@callega/functions/src/createFunctions';
import { dispatchDueTasks } from '@callega/functions/src/modules/ai-tasks/dispatchDueTasks';
import { failTimedOutJobs } from '@callega/functions/src/modules/maintenance/failTimedOutJobs';
import type { FunctionMap } from '@callega/functions/src/platform/FunctionMap';
import type { Dependencies } from '@callega/functions/src/services/Dependencies';
import { onRequest } from 'firebase-functions/https';

/** Declares the production functions, plus the one that the dev server calls on a timer. */
export function createDevFunctions(
  createDependencies: () => Dependencies,
): ReturnType<typeof createFunctions> & FunctionMap<'runScheduledJobs'> {
  let dependencies: Dependencies | undefined;

  function getDependencies(): Dependencies {
    dependencies ??= createDependencies();
    return dependencies;
  }

  return {
    ...createFunctions(getDependencies),
    runScheduledJobs: onRequest(async (_request, response) => {
      await failTimedOutJobs(getDependencies());
      await dispatchDueTasks(getDependencies());
      response.end();
    }),
  };
}

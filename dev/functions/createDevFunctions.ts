import { createFunctions } from '@callega/functions/src/createFunctions';
import { dispatchDueTasks } from '@callega/functions/src/modules/ai-tasks/dispatchDueTasks';
import { failTimedOutJobs } from '@callega/functions/src/modules/maintenance/failTimedOutJobs';
import type { FunctionMap } from '@callega/functions/src/platform/FunctionMap';
import type { Dependencies } from '@callega/functions/src/services/Dependencies';
import { onRequest } from 'firebase-functions/https';

/**
 * Makes `trigger` respond at once and continue in the background. The Firestore emulator delivers
 * one event at a time, so a long-running trigger would otherwise delay all others.
 */
function detachTrigger(trigger: CallableFunction): CallableFunction {
  return Object.assign((event: unknown) => void trigger(event).catch(console.error), trigger);
}

/** Declares the production functions, plus the one that the dev server calls on a timer. */
export function createDevFunctions(
  createDependencies: () => Dependencies,
): ReturnType<typeof createFunctions> & FunctionMap<'runScheduledJobs'> {
  let dependencies: Dependencies | undefined;

  function getDependencies(): Dependencies {
    dependencies ??= createDependencies();
    return dependencies;
  }

  // Set in a function's own process, not during discovery. Connecting to Firestore now keeps that
  // delay out of the first request after a warm-up.
  if (process.env.FUNCTION_TARGET !== undefined) {
    getDependencies().firestore.doc('warmUp/connection').get().catch(console.error);
  }

  const functions = createFunctions(getDependencies);
  return {
    ...functions,
    runAiCall: detachTrigger(functions.runAiCall),
    runScheduledJobs: onRequest(async (_request, response) => {
      await failTimedOutJobs(getDependencies());
      await dispatchDueTasks(getDependencies());
      response.end();
    }),
  };
}

import type { Dependencies } from '../../services/Dependencies';
import { failTimedOutTasks } from '../ai-tasks/failTimedOutTasks';
import { failTimedOutCalls } from '../calls/failTimedOutCalls';
import { failTimedOutProcessing } from '../processing/failTimedOutProcessing';

/** Fails work whose deadline has passed. An error in one step does not skip the later steps. */
export async function failTimedOutJobs(dependencies: Dependencies): Promise<void> {
  const errors: unknown[] = [];
  for (const runStep of [failTimedOutCalls, failTimedOutTasks, failTimedOutProcessing]) {
    await runStep(dependencies).catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0) throw new AggregateError(errors, `failTimedOutJobs: ${errors.join('; ')}`);
}

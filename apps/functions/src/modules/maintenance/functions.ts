import { onSchedule } from 'firebase-functions/scheduler';

import type { FunctionMap } from '../../platform/FunctionMap';
import type { GetDependencies } from '../../services/Dependencies';
import { failTimedOutJobs } from './failTimedOutJobs';

export function createMaintenanceFunctions(
  getDependencies: GetDependencies,
): FunctionMap<'failTimedOutJobs'> {
  return {
    failTimedOutJobs: onSchedule('every 1 minutes', () => failTimedOutJobs(getDependencies())),
  };
}

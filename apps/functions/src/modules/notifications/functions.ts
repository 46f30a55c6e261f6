import { createChangeTrigger } from '../../platform/createChangeTrigger';
import type { FunctionMap } from '../../platform/FunctionMap';
import type { GetDependencies } from '../../services/Dependencies';
import { removeDuplicatePushTokens } from './removeDuplicatePushTokens';

export function createNotificationFunctions(
  getDependencies: GetDependencies,
): FunctionMap<'removeDuplicatePushTokens'> {
  return {
    removeDuplicatePushTokens: createChangeTrigger(
      getDependencies,
      'users',
      removeDuplicatePushTokens,
    ),
  };
}

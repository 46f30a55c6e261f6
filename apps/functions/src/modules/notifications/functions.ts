import { createPublicCallable } from '../../platform/callables';
import { createChangeTrigger } from '../../platform/createChangeTrigger';
import type { FunctionMap } from '../../platform/FunctionMap';
import type { GetDependencies } from '../../services/Dependencies';
import { releasePushTokens } from './releasePushTokens';
import { removeDuplicatePushTokens } from './removeDuplicatePushTokens';

export function createNotificationFunctions(
  getDependencies: GetDependencies,
): FunctionMap<'releasePushTokens' | 'removeDuplicatePushTokens'> {
  return {
    releasePushTokens: createPublicCallable(
      getDependencies,
      'releasePushTokens',
      releasePushTokens,
    ),
    removeDuplicatePushTokens: createChangeTrigger(
      getDependencies,
      'users',
      removeDuplicatePushTokens,
    ),
  };
}

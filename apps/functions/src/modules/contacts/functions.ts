import { createChangeTrigger } from '../../platform/createChangeTrigger';
import type { FunctionMap } from '../../platform/FunctionMap';
import type { GetDependencies } from '../../services/Dependencies';
import { handleContactChange } from './handleContactChange';
import { updateLatestFacts } from './updateLatestFacts';

export function createContactFunctions(
  getDependencies: GetDependencies,
): FunctionMap<'handleContactChange' | 'updateLatestFacts'> {
  return {
    handleContactChange: createChangeTrigger(getDependencies, 'contacts', handleContactChange),
    updateLatestFacts: createChangeTrigger(getDependencies, 'calls', updateLatestFacts),
  };
}

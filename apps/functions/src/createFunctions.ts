import { FUNCTIONS_REGION } from '@callega/core/api';
import { type GlobalOptions, setGlobalOptions } from 'firebase-functions/options';

import { createAiTaskFunctions } from './modules/ai-tasks/functions';
import { createAuthFunctions } from './modules/auth/functions';
import { createCallFunctions } from './modules/calls/functions';
import { createContactFunctions } from './modules/contacts/functions';
import { createGatewayFunctions } from './modules/gateway/functions';
import { createMaintenanceFunctions } from './modules/maintenance/functions';
import { createNotificationFunctions } from './modules/notifications/functions';
import { createOrganizationFunctions } from './modules/organizations/functions';
import { createProcessingFunctions } from './modules/processing/functions';
import type { GetDependencies } from './services/Dependencies';

type CloudFunctions = ReturnType<typeof createAuthFunctions> &
  ReturnType<typeof createOrganizationFunctions> &
  ReturnType<typeof createContactFunctions> &
  ReturnType<typeof createCallFunctions> &
  ReturnType<typeof createGatewayFunctions> &
  ReturnType<typeof createProcessingFunctions> &
  ReturnType<typeof createAiTaskFunctions> &
  ReturnType<typeof createNotificationFunctions> &
  ReturnType<typeof createMaintenanceFunctions>;

/** Declares every Cloud Function. An entry point exports each one under its key. */
export function createFunctions(
  getDependencies: GetDependencies,
  globalOptions: GlobalOptions = {},
): CloudFunctions {
  setGlobalOptions({ region: FUNCTIONS_REGION, ...globalOptions });
  return {
    ...createAuthFunctions(getDependencies),
    ...createOrganizationFunctions(getDependencies),
    ...createContactFunctions(getDependencies),
    ...createCallFunctions(getDependencies),
    ...createGatewayFunctions(getDependencies),
    ...createProcessingFunctions(getDependencies),
    ...createAiTaskFunctions(getDependencies),
    ...createNotificationFunctions(getDependencies),
    ...createMaintenanceFunctions(getDependencies),
  };
}

import { onRequest } from 'firebase-functions/https';

import { createMemberCallable } from '../../platform/callables';
import type { FunctionMap } from '../../platform/FunctionMap';
import type { GetDependencies } from '../../services/Dependencies';
import { handleProvisioningRequest } from './handleProvisioningRequest';
import { updateCallingWindow } from './updateCallingWindow';

/** A removed member can own tens of thousands of documents. */
const PROVISIONING_TIMEOUT_SEC = 540;

export function createOrganizationFunctions(
  getDependencies: GetDependencies,
): FunctionMap<'provisionOrganization' | 'updateCallingWindow'> {
  return {
    provisionOrganization: onRequest(
      { timeoutSeconds: PROVISIONING_TIMEOUT_SEC },
      async (request, response) => {
        const { status, body } = await handleProvisioningRequest(getDependencies(), request);
        response.status(status).json(body);
      },
    ),
    updateCallingWindow: createMemberCallable(
      getDependencies,
      'updateCallingWindow',
      updateCallingWindow,
    ),
  };
}

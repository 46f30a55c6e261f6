import { onRequest } from 'firebase-functions/https';

import type { FunctionMap } from '../../platform/FunctionMap';
import type { GetDependencies } from '../../services/Dependencies';
import { handleGatewayRequest } from './handleGatewayRequest';

export function createGatewayFunctions(
  getDependencies: GetDependencies,
): FunctionMap<'handleGatewayEvent'> {
  return {
    // Every call waits for this function before it rings, so one instance stays warm.
    handleGatewayEvent: onRequest({ minInstances: 1 }, async (request, response) => {
      const { status, body } = await handleGatewayRequest(getDependencies(), {
        authorization: request.get('authorization'),
        body: request.body,
      });
      response.status(status).json(body);
    }),
  };
}

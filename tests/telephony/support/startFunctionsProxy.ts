import { once } from 'node:events';
import { request as sendRequest } from 'node:http';
import { createServer } from 'node:https';

import { getFunctionUrl } from '@callega/dev/shared/ports';

import { BACKEND_BASE_PORT, FUNCTIONS_PROXY_PORT, GATEWAY_ADDRESS } from './addresses';
import type { Certificate } from './createCertificate';

/** Serves `handleGatewayEvent` over HTTPS, as in production, and lets a test make it unreachable. */
export async function startFunctionsProxy({ cert, key }: Certificate) {
  let isReachable = true;
  let refusedRequestCount = 0;
  const server = createServer({ cert, key }, (request, response) => {
    if (!isReachable) {
      refusedRequestCount += 1;
      request.socket.destroy();
      return;
    }
    const url = getFunctionUrl(BACKEND_BASE_PORT, 'handleGatewayEvent');
    const upstreamRequest = sendRequest(url, { method: request.method, headers: request.headers });
    upstreamRequest.on('error', () => response.destroy());
    upstreamRequest.on('response', (upstreamResponse) => {
      upstreamResponse.pipe(response.writeHead(upstreamResponse.statusCode ?? 502));
    });
    request.pipe(upstreamRequest);
  });

  await once(server.listen(FUNCTIONS_PROXY_PORT, GATEWAY_ADDRESS), 'listening');

  function endOutage() {
    isReachable = true;
  }

  function startOutage() {
    isReachable = false;
    refusedRequestCount = 0;
    return { getRefusedRequestCount: () => refusedRequestCount, end: endOutage };
  }

  return {
    url: `https://${GATEWAY_ADDRESS}:${FUNCTIONS_PROXY_PORT}`,
    startOutage,
    stop: async () => server.close().closeAllConnections(),
  };
}

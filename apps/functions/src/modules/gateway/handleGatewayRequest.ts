import { createHash, timingSafeEqual } from 'node:crypto';

import { gatewayEventSchema } from '@callega/core/api';
import { HttpsError } from 'firebase-functions/https';

import { createJsonResponse, type JsonResponse, parseRequest } from '../../platform/http';
import type { Dependencies } from '../../services/Dependencies';
import { handleGatewayEvent } from './handleGatewayEvent';

interface GatewayRequest {
  authorization: string | undefined;
  body: unknown;
}

function hashText(text: string): Buffer {
  return createHash('sha256').update(text).digest();
}

/** Compares hashes, because `timingSafeEqual` needs inputs of equal length. */
function isAuthenticated(authorization: string, gatewaySecret: string): boolean {
  return timingSafeEqual(hashText(authorization), hashText(`Bearer ${gatewaySecret}`));
}

export function handleGatewayRequest(
  dependencies: Dependencies,
  { authorization = '', body }: GatewayRequest,
): Promise<JsonResponse> {
  return createJsonResponse(() => {
    if (!isAuthenticated(authorization, dependencies.settings.gatewaySecret)) {
      throw new HttpsError('unauthenticated', 'Authorization must be "Bearer <gatewaySecret>"');
    }
    return handleGatewayEvent(dependencies, parseRequest(gatewayEventSchema, body));
  });
}

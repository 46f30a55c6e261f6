import { createHash, timingSafeEqual } from 'node:crypto';

import { gatewayEventSchema } from '@callega/core/api';
import { HttpsError } from 'firebase-functions/https';
import { z } from 'zod';

import type { Dependencies } from '../../services/Dependencies';
import { handleGatewayEvent } from './handleGatewayEvent';

interface GatewayRequest {
  authorization: string | undefined;
  body: unknown;
}

interface GatewayResponse {
  status: number;
  body: object;
}

function hashText(text: string): Buffer {
  return createHash('sha256').update(text).digest();
}

/** Compares hashes, because `timingSafeEqual` needs inputs of equal length. */
function isAuthenticated(authorization: string, gatewaySecret: string): boolean {
  return timingSafeEqual(hashText(authorization), hashText(`Bearer ${gatewaySecret}`));
}

export async function handleGatewayRequest(
  dependencies: Dependencies,
  { authorization = '', body }: GatewayRequest,
): Promise<GatewayResponse> {
  if (!isAuthenticated(authorization, dependencies.settings.gatewaySecret)) {
    return { status: 401, body: { error: 'Authorization must be "Bearer <gatewaySecret>"' } };
  }
  const result = gatewayEventSchema.safeParse(body);
  if (!result.success) return { status: 400, body: { error: z.prettifyError(result.error) } };

  try {
    return { status: 200, body: (await handleGatewayEvent(dependencies, result.data)) ?? {} };
  } catch (error) {
    if (!(error instanceof HttpsError)) throw error;
    return { status: error.httpErrorCode.status, body: { error: error.message } };
  }
}

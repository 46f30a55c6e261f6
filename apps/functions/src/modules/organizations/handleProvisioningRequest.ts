import { provisioningRequestSchema } from '@callega/core/api';
import type { Request } from 'firebase-functions/https';

import { createJsonResponse, type JsonResponse, parseRequest } from '../../platform/http';
import type { Dependencies } from '../../services/Dependencies';
import { verifySignature } from './provisioningSignature';
import { provisionOrganization } from './provisionOrganization';

/** Cloud Functions sets no `rawBody` on a request without a body. */
type HttpRequest = Pick<Request, 'method' | 'headers' | 'body'> & { rawBody?: Buffer };

export async function handleProvisioningRequest(
  dependencies: Dependencies,
  { method, headers, body, rawBody = Buffer.alloc(0) }: HttpRequest,
): Promise<JsonResponse> {
  if (method !== 'POST') {
    return { status: 405, body: { error: `method must be POST, received ${method}` } };
  }
  return createJsonResponse(() => {
    const signedAtMs = verifySignature(dependencies.settings.provisioningSecret, rawBody, headers);
    const request = parseRequest(provisioningRequestSchema, body);
    return provisionOrganization(dependencies, request, signedAtMs);
  });
}

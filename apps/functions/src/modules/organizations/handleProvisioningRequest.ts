import { provisioningRequestSchema, type ProvisioningResponse } from '@callega/core/api';
import { HttpsError, type Request } from 'firebase-functions/https';
import { z } from 'zod';

import type { Dependencies } from '../../services/Dependencies';
import { assertValidSignature } from './provisioningSignature';
import { provisionOrganization } from './provisionOrganization';

/** Cloud Functions sets no `rawBody` on a request without a body. */
type HttpRequest = Pick<Request, 'method' | 'headers' | 'body'> & { rawBody?: Buffer };

interface HttpResponse {
  statusCode: number;
  body: ProvisioningResponse | { error: string };
}

export async function handleProvisioningRequest(
  dependencies: Dependencies,
  { method, headers, body, rawBody = Buffer.alloc(0) }: HttpRequest,
): Promise<HttpResponse> {
  if (method !== 'POST') {
    return { statusCode: 405, body: { error: `method must be POST, received ${method}` } };
  }
  try {
    assertValidSignature(dependencies.settings.provisioningSecret, rawBody, headers);
    const result = provisioningRequestSchema.safeParse(body);
    if (!result.success) return { statusCode: 400, body: { error: z.prettifyError(result.error) } };
    return { statusCode: 200, body: await provisionOrganization(dependencies, result.data) };
  } catch (error) {
    if (!(error instanceof HttpsError)) throw error;
    return { statusCode: error.httpErrorCode.status, body: { error: error.message } };
  }
}

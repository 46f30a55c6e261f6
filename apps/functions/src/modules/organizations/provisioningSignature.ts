import { createHmac, timingSafeEqual } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';

import { HttpsError } from 'firebase-functions/https';
import { z } from 'zod';

const TIMESTAMP_HEADER = 'x-callega-timestamp';
const SIGNATURE_HEADER = 'x-callega-signature';
const MAX_CLOCK_SKEW_MS = 300_000;

const signatureHeadersSchema = z.object({
  [TIMESTAMP_HEADER]: z.string().regex(/^\d+$/),
  [SIGNATURE_HEADER]: z.hash('sha256'),
});

function computeSignature(secret: string, timestamp: string, rawBody: string | Buffer): Buffer {
  return createHmac('sha256', secret).update(`${timestamp}.`).update(rawBody).digest();
}

/** Returns the headers that authenticate `rawBody` to `provisionOrganization`. */
export function signProvisioningRequest(
  secret: string,
  rawBody: string,
  signedAt: Date = new Date(),
): z.infer<typeof signatureHeadersSchema> {
  const timestamp = String(signedAt.getTime());
  return {
    [TIMESTAMP_HEADER]: timestamp,
    [SIGNATURE_HEADER]: computeSignature(secret, timestamp, rawBody).toString('hex'),
  };
}

/** Returns the signed Unix time in milliseconds. It is the sender's system time. */
export function verifySignature(
  secret: string,
  rawBody: Buffer,
  headers: IncomingHttpHeaders,
): number {
  const result = signatureHeadersSchema.safeParse(headers);
  if (!result.success) throw new HttpsError('unauthenticated', z.prettifyError(result.error));

  const { [TIMESTAMP_HEADER]: timestamp, [SIGNATURE_HEADER]: signature } = result.data;
  const expectedSignature = computeSignature(secret, timestamp, rawBody);
  if (!timingSafeEqual(Buffer.from(signature, 'hex'), expectedSignature)) {
    throw new HttpsError('unauthenticated', `${SIGNATURE_HEADER} does not match the request`);
  }
  const signedAtMs = Number(timestamp);
  if (Math.abs(Date.now() - signedAtMs) > MAX_CLOCK_SKEW_MS) {
    throw new HttpsError(
      'unauthenticated',
      `${TIMESTAMP_HEADER} must be within ${MAX_CLOCK_SKEW_MS} of the Unix time in ms, received ${timestamp}`,
    );
  }
  return signedAtMs;
}

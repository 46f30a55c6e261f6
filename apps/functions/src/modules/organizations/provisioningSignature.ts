import { createHmac, timingSafeEqual } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';

import { getUnixTime } from 'date-fns';
import { HttpsError } from 'firebase-functions/https';
import { z } from 'zod';

const TIMESTAMP_HEADER = 'x-callega-timestamp';
const SIGNATURE_HEADER = 'x-callega-signature';
const REPLAY_WINDOW_SEC = 300;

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
  const timestamp = String(getUnixTime(signedAt));
  return {
    [TIMESTAMP_HEADER]: timestamp,
    [SIGNATURE_HEADER]: computeSignature(secret, timestamp, rawBody).toString('hex'),
  };
}

/** Compares the timestamp with system time, because that is the time that the sender signs. */
export function assertValidSignature(
  secret: string,
  rawBody: Buffer,
  headers: IncomingHttpHeaders,
): void {
  const result = signatureHeadersSchema.safeParse(headers);
  if (!result.success) throw new HttpsError('unauthenticated', z.prettifyError(result.error));

  const { [TIMESTAMP_HEADER]: timestamp, [SIGNATURE_HEADER]: signature } = result.data;
  const expectedSignature = computeSignature(secret, timestamp, rawBody);
  if (!timingSafeEqual(Buffer.from(signature, 'hex'), expectedSignature)) {
    throw new HttpsError('unauthenticated', `${SIGNATURE_HEADER} does not match the request`);
  }
  if (Math.abs(getUnixTime(new Date()) - Number(timestamp)) > REPLAY_WINDOW_SEC) {
    throw new HttpsError(
      'unauthenticated',
      `${TIMESTAMP_HEADER} must be Unix time within ${REPLAY_WINDOW_SEC} s, received ${timestamp}`,
    );
  }
}

import { createHmac } from 'node:crypto';

import { dateTimeSchema } from '@callega/core/documents';
import type { DocumentReference } from 'firebase-admin/firestore';
import { z } from 'zod';

import { createConverter } from '../../platform/firestore';
import type { Dependencies } from '../../services/Dependencies';

/** Kept for unknown addresses too, so that no response reveals who is a member. */
const signInStateSchema = z.object({
  /** Null once the code has been used. */
  codeHash: z.string().nullable(),
  expiresAt: dateTimeSchema,
  /** The wrong guesses at the current code. */
  failureCount: z.int(),
  requestTimes: z.array(dateTimeSchema),
  failureTimes: z.array(dateTimeSchema),
  /** The field of the collection's TTL policy. */
  deleteAt: dateTimeSchema,
});
export type SignInState = z.infer<typeof signInStateSchema>;

function computeKeyedHash(secret: string, text: string): string {
  return createHmac('sha256', secret).update(text).digest('hex');
}

/** The hash is keyed, because a plain hash of 6 digits is reversed by trying them all. */
export function hashSignInCode(secret: string, email: string, code: string): string {
  return computeKeyedHash(secret, `code:${code}:${email}`);
}

export function getSignInStateReference(
  { firestore, settings }: Dependencies,
  email: string,
): DocumentReference<SignInState, SignInState> {
  return firestore
    .collection('signInStates')
    .withConverter(createConverter(signInStateSchema))
    .doc(computeKeyedHash(settings.signInCodeSecret, `email:${email}`));
}

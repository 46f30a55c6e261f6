import type { RefusalReason } from '@callega/core/api';
import { type FunctionsErrorCode, HttpsError } from 'firebase-functions/https';

const ERROR_CODES: Partial<Record<RefusalReason, FunctionsErrorCode>> = {
  notMember: 'permission-denied',
  notAdmin: 'permission-denied',
  notOwner: 'permission-denied',
  notFound: 'not-found',
};

/** `message` is for logs and developers; the app derives its own text from `reason`. */
export function createRefusal(reason: RefusalReason, message: string): HttpsError {
  return new HttpsError(ERROR_CODES[reason] ?? 'failed-precondition', message, { reason });
}

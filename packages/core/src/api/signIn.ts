import { z } from 'zod';

import { MAX_EMAIL_LENGTH } from '../documents';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MIN = 10;
export const SIGN_IN_CODE_RESEND_INTERVAL_SEC = 30;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, `An e-mail address can have at most ${MAX_EMAIL_LENGTH} characters`)
  .pipe(z.email('Enter an e-mail address like name@company.com'));

/** Removes everything but digits, so that a pasted "123 456" is accepted. */
export function normalizeSignInCode(input: string): string {
  return input.replace(/\D/g, '');
}

export const signInCodeSchema = z
  .string()
  .transform(normalizeSignInCode)
  .pipe(z.string().length(SIGN_IN_CODE_LENGTH, `Enter all ${SIGN_IN_CODE_LENGTH} digits`));

interface RateLimitedResponse {
  status: 'rateLimited';
  retryAfterSec: number;
}

export type RequestCodeResponse = { status: 'sent' } | RateLimitedResponse;

export type VerifyCodeResponse =
  | { status: 'verified'; token: string }
  | { status: 'incorrect'; remainingAttemptCount: number }
  | { status: 'locked' }
  | { status: 'expired' }
  | RateLimitedResponse;

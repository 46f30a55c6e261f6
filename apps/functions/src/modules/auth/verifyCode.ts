import { timingSafeEqual } from 'node:crypto';

import type { CallableRequest, VerifyCodeResponse } from '@callega/core/api';
import type { User } from '@callega/core/documents';
import type { Transaction } from 'firebase-admin/firestore';

import type { Dependencies } from '../../services/Dependencies';
import { saveAuthUser } from './authUsers';
import { queryUserByEmail } from './queryUserByEmail';
import { appendEventTime, DAILY_FAILURE_LIMIT, getRetryAfterSec } from './rateLimits';
import { getSignInStateReference, hashSignInCode } from './signInState';

const MAX_FAILURES_PER_CODE = 5;

type AttemptResult =
  { status: 'verified'; user: User } | Exclude<VerifyCodeResponse, { status: 'verified' }>;

/** Consumes the code when it is correct, and counts the failure when it is not. */
async function recordAttempt(
  dependencies: Dependencies,
  transaction: Transaction,
  { email, code }: CallableRequest<'verifyCode'>,
): Promise<AttemptResult> {
  const { firestore, clock, settings } = dependencies;
  const stateReference = getSignInStateReference(dependencies, email);
  const state = (await transaction.get(stateReference)).data();
  if (state === undefined || state.codeHash === null) return { status: 'expired' };

  const now = clock.now();
  const retryAfterSec = getRetryAfterSec(DAILY_FAILURE_LIMIT, state.failureTimes, now);
  if (retryAfterSec > 0) return { status: 'rateLimited', retryAfterSec };
  if (state.failureCount >= MAX_FAILURES_PER_CODE) return { status: 'locked' };
  if (now >= state.expiresAt) return { status: 'expired' };

  const codeHash = hashSignInCode(settings.signInCodeSecret, email, code);
  if (timingSafeEqual(Buffer.from(codeHash), Buffer.from(state.codeHash))) {
    const user = (await transaction.get(queryUserByEmail(firestore, email))).docs[0]?.data();
    if (user !== undefined) {
      transaction.update(stateReference, { codeHash: null });
      return { status: 'verified', user };
    }
  }

  const failureCount = state.failureCount + 1;
  const failureTimes = appendEventTime(DAILY_FAILURE_LIMIT, state.failureTimes, now);
  transaction.update(stateReference, { failureCount, failureTimes });
  if (failureCount >= MAX_FAILURES_PER_CODE) return { status: 'locked' };
  return { status: 'incorrect', remainingAttemptCount: MAX_FAILURES_PER_CODE - failureCount };
}

export async function verifyCode(
  dependencies: Dependencies,
  request: CallableRequest<'verifyCode'>,
): Promise<VerifyCodeResponse> {
  const { firestore, auth } = dependencies;
  const result = await firestore.runTransaction((transaction) =>
    recordAttempt(dependencies, transaction, request),
  );
  if (result.status !== 'verified') return result;

  // The claims go on the Auth user: those in a custom token would outlast a change of role.
  await saveAuthUser(auth, result.user);
  return { status: 'verified', token: await auth.createCustomToken(result.user.id) };
}

import { randomInt } from 'node:crypto';

import {
  type CallableRequest,
  type RequestCodeResponse,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MIN,
} from '@callega/core/api';
import { addMinutes } from 'date-fns/addMinutes';
import { addSeconds } from 'date-fns/addSeconds';
import * as logger from 'firebase-functions/logger';

import { loadMember } from '../../platform/membership';
import type { Dependencies } from '../../services/Dependencies';
import { createSignInMail } from './createSignInMail';
import { queryUserByEmail } from './queryUserByEmail';
import {
  appendEventTime,
  DAILY_FAILURE_LIMIT,
  getRetryAfterSec,
  HOURLY_REQUEST_LIMIT,
  RESEND_LIMIT,
} from './rateLimits';
import { getSignInStateReference, hashSignInCode } from './signInState';

function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

/** Replaces the address's code, unless a rate limit applies. */
function storeCode(
  dependencies: Dependencies,
  email: string,
  code: string,
): Promise<RequestCodeResponse> {
  const { firestore, clock, settings } = dependencies;
  const stateReference = getSignInStateReference(dependencies, email);
  return firestore.runTransaction(async (transaction) => {
    const state = (await transaction.get(stateReference)).data();
    const { requestTimes = [], failureTimes = [] } = state ?? {};
    const now = clock.now();
    const retryAfterSec = Math.max(
      getRetryAfterSec(RESEND_LIMIT, requestTimes, now),
      getRetryAfterSec(HOURLY_REQUEST_LIMIT, requestTimes, now),
      getRetryAfterSec(DAILY_FAILURE_LIMIT, failureTimes, now),
    );
    if (retryAfterSec > 0) return { status: 'rateLimited', retryAfterSec };

    const expiresAt = addMinutes(now, SIGN_IN_CODE_LIFETIME_MIN);
    transaction.set(stateReference, {
      codeHash: hashSignInCode(settings.signInCodeSecret, email, code),
      expiresAt,
      failureCount: 0,
      requestTimes: appendEventTime(HOURLY_REQUEST_LIMIT, requestTimes, now),
      failureTimes,
      deleteAt: addSeconds(expiresAt, DAILY_FAILURE_LIMIT.windowSec),
    });
    return { status: 'sent' };
  });
}

async function sendCodeToMember(
  { firestore, mailer }: Dependencies,
  email: string,
  code: string,
): Promise<void> {
  const user = (await queryUserByEmail(firestore, email).get()).docs[0]?.data();
  if (user === undefined) return;
  try {
    const member = await loadMember(firestore, user.orgId, user.id);
    await mailer.sendMail(createSignInMail(member, code));
  } catch (error) {
    // An error response would reveal that the address belongs to a member.
    logger.error(`Sending the sign-in mail failed for userId ${user.id}`, error);
  }
}

export async function requestCode(
  dependencies: Dependencies,
  { email }: CallableRequest<'requestCode'>,
): Promise<RequestCodeResponse> {
  const code = generateCode();
  const response = await storeCode(dependencies, email, code);
  if (response.status === 'sent') await sendCodeToMember(dependencies, email, code);
  return response;
}

import { SIGN_IN_CODE_LIFETIME_MIN, type VerifyCodeResponse } from '@callega/core/api';

import { formatCount } from '../../formatting/text';
import { formatRetryDelay } from './rateLimitMessages';

export interface CodeRejection {
  title: string;
  detail: string;
  requiresNewCode: boolean;
}

export function getCodeRejection(
  response: Exclude<VerifyCodeResponse, { status: 'verified' }>,
): CodeRejection {
  switch (response.status) {
    case 'incorrect':
      return {
        title: 'Code incorrect',
        detail: `${formatCount(response.remainingAttemptCount, 'attempt')} left`,
        requiresNewCode: false,
      };
    case 'locked':
      return {
        title: 'Too many incorrect codes',
        detail: 'This code no longer works. Ask for a new one.',
        requiresNewCode: true,
      };
    case 'expired':
      return {
        title: 'Code expired',
        detail: `A code works for ${SIGN_IN_CODE_LIFETIME_MIN} minutes. Ask for a new one.`,
        requiresNewCode: true,
      };
    case 'rateLimited':
      return {
        title: 'Sign-in is paused',
        detail: `Too many incorrect codes. Try again in ${formatRetryDelay(response.retryAfterSec)}.`,
        requiresNewCode: true,
      };
  }
}

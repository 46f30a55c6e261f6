import { SIGN_IN_CODE_RESEND_INTERVAL_SEC } from '@callega/core/api';
import { addSeconds } from 'date-fns/addSeconds';
import { secondsInDay, secondsInHour } from 'date-fns/constants';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';

/** At most `maxCount` events per address in a sliding window. */
interface RateLimit {
  maxCount: number;
  windowSec: number;
}

export const RESEND_LIMIT: RateLimit = { maxCount: 1, windowSec: SIGN_IN_CODE_RESEND_INTERVAL_SEC };
export const HOURLY_REQUEST_LIMIT: RateLimit = { maxCount: 5, windowSec: secondsInHour };
export const DAILY_FAILURE_LIMIT: RateLimit = { maxCount: 20, windowSec: secondsInDay };

/** The window extends both ways, because another instance's clock can be ahead of `now`. */
function getTimesInWindow(limit: RateLimit, eventTimes: Date[], now: Date): Date[] {
  return eventTimes.filter((time) => Math.abs(differenceInSeconds(now, time)) < limit.windowSec);
}

/** Returns the `eventTimes` that still count toward `limit`, followed by `now`. */
export function appendEventTime(limit: RateLimit, eventTimes: Date[], now: Date): Date[] {
  return [...getTimesInWindow(limit, eventTimes, now), now];
}

/** Returns the time until `limit` allows another event, or 0 when it allows one now. */
export function getRetryAfterSec(limit: RateLimit, eventTimes: Date[], now: Date): number {
  const oldestTime = getTimesInWindow(limit, eventTimes, now).at(-limit.maxCount);
  if (oldestTime === undefined) return 0;
  const allowedAt = addSeconds(oldestTime, limit.windowSec);
  return differenceInSeconds(allowedAt, now, { roundingMethod: 'ceil' });
}

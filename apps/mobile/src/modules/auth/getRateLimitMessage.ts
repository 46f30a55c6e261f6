import { formatDistanceStrict } from 'date-fns';

export function getRateLimitMessage(retryAfterSec: number): string {
  const delay = formatDistanceStrict(0, retryAfterSec * 1000, { roundingMethod: 'ceil' });
  return `Too many attempts. Try again in ${delay}.`;
}

import { formatCount } from '../../formatting/text';

export function formatRetryDelay(retryAfterSec: number): string {
  if (retryAfterSec < 60) return formatCount(retryAfterSec, 'second');
  if (retryAfterSec < 3600) return formatCount(Math.ceil(retryAfterSec / 60), 'minute');
  return formatCount(Math.ceil(retryAfterSec / 3600), 'hour');
}

export function getResendLimitMessage(retryAfterSec: number): string {
  return `You can ask for a new code in ${formatRetryDelay(retryAfterSec)}.`;
}

import { tz } from '@date-fns/tz';
import { formatISO } from 'date-fns/formatISO';

/** Returns the calendar date of `instant` in `timeZone`, as YYYY-MM-DD. */
export function getLocalDate(instant: Date, timeZone: string): string {
  return formatISO(instant, { representation: 'date', in: tz(timeZone) });
}

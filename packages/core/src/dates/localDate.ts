import { tz } from '@date-fns/tz';
import { formatISO } from 'date-fns/formatISO';

/** Returns the calendar date of `instant` in `timeZone`, as YYYY-MM-DD. */
export function getLocalDate(instant: Date, timeZone: string): string {
  return formatISO(instant, { representation: 'date', in: tz(timeZone) });
}

/** Returns the start of `date`, given as YYYY-MM-DD, in the system's time zone. */
export function parseLocalDate(date: string): Date {
  // Without an offset, this form is local midnight. It parses far faster than with parseISO.
  return new Date(`${date}T00:00:00`);
}

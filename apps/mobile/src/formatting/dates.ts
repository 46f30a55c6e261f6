import { getLocalDate } from '@callega/core/dates';
import { tz } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

export interface DateContext {
  timeZone: string;
  /** The current date in `timeZone`, as YYYY-MM-DD. */
  today: string;
}

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

function getDayOffset(localDate: string, today: string): number {
  return differenceInCalendarDays(parseISO(localDate), parseISO(today));
}

function getRelativeDayName(localDate: string, today: string): string | undefined {
  return RELATIVE_DAY_NAMES[getDayOffset(localDate, today)];
}

/** Formats `localDate` with a date-fns `pattern`, adding the year when it is not the current one. */
export function formatLocalDate(localDate: string, pattern: string, today: string): string {
  const date = parseISO(localDate);
  return format(date, isSameYear(date, parseISO(today)) ? pattern : `${pattern} yyyy`);
}

export function addLocalDays(localDate: string, dayCount: number): string {
  return formatISO(addDays(parseISO(localDate), dayCount), { representation: 'date' });
}

/** Returns "9:14". */
export function formatTime(instant: Date, timeZone: string): string {
  return format(instant, 'H:mm', { in: tz(timeZone) });
}

/** Returns "Yesterday" or "5 January". */
export function formatDay(localDate: string, today: string): string {
  return getRelativeDayName(localDate, today) ?? formatLocalDate(localDate, 'd MMMM', today);
}

/** Returns "Tomorrow" or "Fri 15 Jan". */
export function formatDueDate(localDate: string, today: string): string {
  return getRelativeDayName(localDate, today) ?? formatLocalDate(localDate, 'EEE d MMM', today);
}

/** Returns "Today 9:14" or "5 January 9:14". */
export function formatDayAndTime(instant: Date, { timeZone, today }: DateContext): string {
  return `${formatDay(getLocalDate(instant, timeZone), today)} ${formatTime(instant, timeZone)}`;
}

/** Returns "9:14" for today, otherwise "Yesterday" or "5 Jan". */
export function formatRecentTime(instant: Date, { timeZone, today }: DateContext): string {
  const localDate = getLocalDate(instant, timeZone);
  if (localDate === today) return formatTime(instant, timeZone);
  return getRelativeDayName(localDate, today) ?? formatLocalDate(localDate, 'd MMM', today);
}

/** Returns the end of a sentence: "at 11:25", "Monday at 9:00" or "Mon 25 Jan at 9:00". */
export function formatUpcomingTime(instant: Date, { timeZone, today }: DateContext): string {
  const localDate = getLocalDate(instant, timeZone);
  const time = `at ${formatTime(instant, timeZone)}`;
  const dayOffset = getDayOffset(localDate, today);
  if (dayOffset === 0) return time;
  if (dayOffset === 1) return `tomorrow ${time}`;
  const isWithinWeek = dayOffset > 0 && dayOffset < 7;
  return `${format(parseISO(localDate), isWithinWeek ? 'EEEE' : 'EEE d MMM')} ${time}`;
}

/** Returns the instant at which clocks in `timeZone` show `localDate` and `time` (HH:mm). */
export function parseLocalDateTime(localDate: string, time: string, timeZone: string): Date {
  return new Date(parseISO(`${localDate}T${time}`, { in: tz(timeZone) }).getTime());
}

export function getStartOfLocalDate(localDate: string, timeZone: string): Date {
  return parseLocalDateTime(localDate, '00:00', timeZone);
}

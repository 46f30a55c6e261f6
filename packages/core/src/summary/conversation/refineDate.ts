import type { Day } from 'date-fns';
import { addWeeks } from 'date-fns/addWeeks';
import { formatISO } from 'date-fns/formatISO';
import { getDate } from 'date-fns/getDate';
import { getISODay } from 'date-fns/getISODay';
import { nextDay } from 'date-fns/nextDay';
import { setDate } from 'date-fns/setDate';
import { setISODay } from 'date-fns/setISODay';

import { parseLocalDate } from '../../dates';
import type { DateKind, DateMention } from '../../language';

const WEEK_KINDS: DateKind[] = ['nextWeek', 'weekdayNextWeek', 'weekAfterNext', 'weekNumber'];
const MONTH_KINDS: DateKind[] = ['calendarDay', 'month', 'nextMonth', 'vague'];

/**
 * Reads a partial date in the light of the date under discussion: after "next week", "Thursday" is
 * next week's, and after "1 April", "the 12th" is in April.
 */
export function refineDate(previous: DateMention | null, mention: DateMention): DateMention {
  const previousDate =
    previous?.startDate ?? (mention.kind === 'dayOfMonth' ? previous?.monthStart : null);
  if (!previous || !previousDate || !mention.startDate) return mention;
  const previousDay = parseLocalDate(previousDate);
  const day = parseLocalDate(mention.startDate);
  const moveMention = (kind: DateKind, target: Date): DateMention => {
    const date = formatISO(target, { representation: 'date' });
    return { ...mention, kind, startDate: date, dueDate: date };
  };
  if (mention.kind === 'weekdayAfter') {
    return moveMention('calendarDay', nextDay(previousDay, day.getDay() as Day));
  }
  if (mention.kind === 'weekLater') return moveMention(previous.kind, addWeeks(previousDay, 1));
  if (mention.kind === 'weekday' && WEEK_KINDS.includes(previous.kind)) {
    return moveMention('weekdayNextWeek', setISODay(previousDay, getISODay(day)));
  }
  if (
    mention.kind === 'weekday' &&
    getISODay(day) === getISODay(previousDay) &&
    previousDay > day
  ) {
    return moveMention(previous.kind, previousDay);
  }
  if (mention.kind === 'dayOfMonth' && MONTH_KINDS.includes(previous.kind)) {
    const target = setDate(previousDay, getDate(day));
    if (target >= day && getDate(target) === getDate(day)) {
      return moveMention('calendarDay', target);
    }
  }
  return mention;
}

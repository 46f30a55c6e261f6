import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';

import { parseLocalDate } from '../../dates';
import type { DateMention } from '../../language';
import type { Clause } from './Conversation';

/** Creates a mention of a day that the words imply without naming it. */
export function createDayMention(kind: DateMention['kind'], day: string): DateMention {
  return { start: 0, end: 1, kind, startDate: day, dueDate: day };
}

export function getNextDay(day: string): string {
  return formatISO(addDays(parseLocalDate(day), 1), { representation: 'date' });
}

/** Returns true when `clause` names the day of `date`. */
export function namesDay(clause: Clause, date: DateMention | null): boolean {
  return clause.dates.some(({ dueDate }) => dueDate !== null && dueDate === date?.dueDate);
}

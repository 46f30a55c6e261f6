import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { addYears } from 'date-fns/addYears';
import { endOfMonth } from 'date-fns/endOfMonth';
import { formatISO } from 'date-fns/formatISO';
import { getISODay } from 'date-fns/getISODay';
import { setDate } from 'date-fns/setDate';
import { setISODay } from 'date-fns/setISODay';
import { setISOWeek } from 'date-fns/setISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';

import { parseLocalDate } from '../dates';
import type { Language } from '../documents';
import { compilePhrases, type PhraseSet } from './compilePhrases';
import { DATE_PHRASES, type DateKind, MONTH_NAMES, WEEKDAY_NAMES } from './datePhrases';
import { createRuleSet, matchLongestRule, matchPhraseAt, scanTokens } from './findPhrases';
import type { Token, TokenRange } from './Token';

export interface DateMention extends TokenRange {
  kind: DateKind;
  /** The first day, as YYYY-MM-DD; null when the words give no day. */
  startDate: string | null;
  /** The day as a deadline, as YYYY-MM-DD: a week gives its Friday, a month gives null. */
  dueDate: string | null;
  /** The first day of the month that the words name, also for "mid March". */
  monthStart?: string | null;
}

interface DateParts {
  today: Date;
  /** The number in the phrase; 1 when it has none, as in "in a week". */
  number: number;
  /** 1 is Monday. */
  weekday: number;
  monthIndex: number;
}

interface Period {
  first?: Date;
  last?: Date;
}

const MONDAY = 1;
const FRIDAY = 5;
const MAX_DAY_COUNT = 366;
/** A date up to this many months before today is in the past; an earlier one is next year's. */
const RECENT_MONTH_COUNT = 3;

/** Up to this ordinal, "the first" usually counts something else than days: "the first shift". */
const MAX_COUNTING_ORDINAL = 4;
const WORDS_AFTER_DAY = new Set(
  `at is would works suits i we you then or and but so onwards yes already if
  om kan ben zou past lukt ik dan of en maar dus ja al pas beginnen starten`.split(/\s+/),
);

const COUNTED_ORDINAL = compilePhrases('# (month|year|time|floor|maand|jaar|keer|verdieping)');
const DURATION = compilePhrases('# (hours|minutes)');

function getDayPeriod(day: Date): Period {
  return { first: day, last: day };
}

function getWeekPeriod(day: Date): Period {
  return { first: setISODay(day, MONDAY), last: setISODay(day, FRIDAY) };
}

function getNextWeekday(today: Date, weekday: number): Date {
  return addDays(today, ((weekday - getISODay(today) + 6) % 7) + 1);
}

/** Returns an empty period when the month has no such day. */
function getDayInMonth(month: Date, dayOfMonth: number): Period {
  const day = setDate(month, dayOfMonth);
  return day.getDate() === dayOfMonth ? getDayPeriod(day) : {};
}

/** In February, "the 30th" is in March. */
function getNextDayOfMonth({ today, number }: DateParts): Period {
  const month = addMonths(today, number < today.getDate() ? 1 : 0);
  const period = getDayInMonth(month, number);
  return period.first ? period : getDayInMonth(addMonths(month, 1), number);
}

function getCalendarDay({ today, monthIndex, number }: DateParts): Period {
  const month = new Date(today.getFullYear(), monthIndex);
  const day = setDate(month, number);
  if (day >= today) return getDayInMonth(month, number);
  const isRecent = day >= addMonths(today, -RECENT_MONTH_COUNT);
  return isRecent ? {} : getDayInMonth(addYears(month, 1), number);
}

const RESOLVERS: Record<DateKind, (parts: DateParts) => Period> = {
  past: () => ({}),
  vague: () => ({}),
  immediate: ({ today }) => getDayPeriod(today),
  earliest: ({ today }) => ({ first: today }),
  today: ({ today }) => getDayPeriod(today),
  tomorrow: ({ today }) => getDayPeriod(addDays(today, 1)),
  dayAfterTomorrow: ({ today }) => getDayPeriod(addDays(today, 2)),
  calendarDay: getCalendarDay,
  dayOfNextMonth: ({ today, number }) => getDayInMonth(addMonths(today, 1), number),
  dayOfMonth: getNextDayOfMonth,
  weekday: ({ today, weekday }) => getDayPeriod(getNextWeekday(today, weekday)),
  weekdayNextWeek: ({ today, weekday }) => getDayPeriod(setISODay(addWeeks(today, 1), weekday)),
  weekdayAfterNext: ({ today, weekday }) =>
    getDayPeriod(addWeeks(getNextWeekday(today, weekday), 1)),
  weekdayAfter: (parts) => RESOLVERS.weekdayAfterNext(parts),
  weekLater: ({ today }) => getDayPeriod(addWeeks(today, 1)),
  weekAfterTomorrow: ({ today }) => getDayPeriod(addDays(today, 8)),
  weekdayOfMonth: (parts) => {
    const { first } = RESOLVERS.month(parts);
    if (!first) return {};
    return getDayPeriod(
      addWeeks(getNextWeekday(addDays(first, -1), parts.weekday), parts.number - 1),
    );
  },
  thisWeek: ({ today }) => ({ last: getNextWeekday(addDays(today, -1), FRIDAY) }),
  nextWeek: ({ today }) => getWeekPeriod(addWeeks(today, 1)),
  weekAfterNext: ({ today }) => getWeekPeriod(addWeeks(today, 2)),
  afterWeekend: ({ today }) => getDayPeriod(getNextWeekday(today, MONDAY)),
  weekNumber: ({ today, number }) => {
    const day = setISOWeek(today, number);
    return number <= 53 && day > today ? getWeekPeriod(day) : {};
  },
  daysAhead: ({ today, number }) => getDayPeriod(addDays(today, number)),
  weeksAhead: ({ today, number }) => getDayPeriod(addWeeks(today, number)),
  fortnight: ({ today }) => getDayPeriod(addWeeks(today, 2)),
  // Months ahead are exact enough for a reminder, and not for a start date.
  monthsAhead: ({ today, number }) => ({ last: addMonths(today, number) }),
  halfYearAhead: (parts) => RESOLVERS.monthsAhead({ ...parts, number: 6 }),
  monthEnd: ({ today }) => ({ last: endOfMonth(today) }),
  nextMonth: ({ today }) => ({ first: startOfMonth(addMonths(today, 1)) }),
  month: (parts) => ({ first: getCalendarDay({ ...parts, number: 1 }).first }),
};

function compileRules(language: Language): { kind: DateKind; phrases: PhraseSet }[] {
  const kinds = Object.keys(DATE_PHRASES[language]) as DateKind[];
  return kinds.map((kind) => ({ kind, phrases: compilePhrases(DATE_PHRASES[language][kind]) }));
}

const RULES_BY_LANGUAGE = {
  en: createRuleSet(compileRules('en')),
  nl: createRuleSet(compileRules('nl')),
};

function findNameIndex(tokens: Token[], names: string[]): number {
  return names.findIndex((name) => tokens.some(({ word }) => word.startsWith(name)));
}

/** Returns true when the number at the end of the range names a day, as in "from the 15th". */
function isDayOfMonth(tokens: readonly Token[], { start, end }: TokenRange): boolean {
  const [number, next] = tokens.slice(end - 1, end + 1);
  if (!number?.isOrdinal || matchPhraseAt(tokens, COUNTED_ORDINAL, end - 1)) return false;
  const isLarge = (number.value ?? 0) > MAX_COUNTING_ORDINAL;
  const precedesNoNoun = !next || number.punctuation !== '' || WORDS_AFTER_DAY.has(next.word);
  // Without "the" or a weekday, as in "from 21st", both signs are needed.
  return end - start === 1 ? isLarge && precedesNoNoun : isLarge || precedesNoNoun;
}

function matchDateAt(
  tokens: readonly Token[],
  language: Language,
  start: number,
): (TokenRange & { rule: { kind: DateKind } }) | null {
  const match = matchLongestRule(tokens, RULES_BY_LANGUAGE[language], start);
  if (!match) return null;
  // In "September 32 hours" and "Monday the first shifts", the number belongs to the next word.
  const endsInCount =
    (match.rule.kind === 'calendarDay' && matchPhraseAt(tokens, DURATION, match.end - 1)) ||
    (match.rule.kind === 'dayOfMonth' && !isDayOfMonth(tokens, match));
  return endsInCount ? matchDateAt(tokens.slice(0, match.end - 1), language, start) : match;
}

function formatDay(day: Date | undefined): string | null {
  return day ? formatISO(day, { representation: 'date' }) : null;
}

/** Finds dates and resolves them against `today`, the local date of the call as YYYY-MM-DD. */
export function findDates(
  tokens: readonly Token[],
  language: Language,
  today: string,
): DateMention[] {
  return scanTokens(tokens, (start) => {
    const match = matchDateAt(tokens, language, start);
    if (!match) return null;
    const { end, rule } = match;
    const phrase = tokens.slice(start, end);
    const number = phrase.find(({ value }) => value !== undefined)?.value ?? 1;
    if (number > MAX_DAY_COUNT) return null;
    const parts = {
      today: parseLocalDate(today),
      number,
      weekday: findNameIndex(phrase, WEEKDAY_NAMES[language]) + 1,
      monthIndex: findNameIndex(phrase, MONTH_NAMES[language]),
    };
    // "In 2.5 weeks" is an estimate and names no day.
    const { first, last }: Period = Number.isInteger(number) ? RESOLVERS[rule.kind](parts) : {};
    const monthStart = parts.monthIndex === -1 ? null : formatDay(RESOLVERS.month(parts).first);
    return {
      start,
      end,
      kind: rule.kind,
      startDate: formatDay(first),
      dueDate: formatDay(last),
      monthStart,
    };
  });
}

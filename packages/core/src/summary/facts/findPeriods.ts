import { capitalize, type DateMention, scanTokens, type TokenRange } from '../../language';
import type { Clause } from '../conversation/Conversation';
import { joinTokens, overlapsRanges, sliceSegment } from '../conversation/segments';
import { isNegated } from '../conversation/stance';
import { isAsked } from '../conversation/topics';
import { addValueContexts, type ValueContext } from '../conversation/valueContexts';
import { WORDING } from '../text/wording';
import { PER_WEEK } from '../vocabulary/amounts';
import { CONCLUSION, START_PREPOSITION, START_STATEMENT } from '../vocabulary/availability';
import { HABIT } from '../vocabulary/modality';
import {
  EXCEPTION,
  LIST_CONNECTOR,
  NAMED_DAY,
  ONLY,
  PART_OF_DAY,
  RANGE_CONNECTOR,
  RECURRENCE_LEAD_IN,
  TIME_LIMIT,
  WORK_PERIODS,
} from '../vocabulary/schedule';
import { VocabularyGroup } from '../vocabulary/VocabularyGroup';

interface PeriodList extends TokenRange {
  periods: string[];
}

export const MAX_SPOKEN_CLOCK_HOUR = 12;
const OFFICE_HOURS = { latestStart: 9, latestEnd: 18 };
const WORK_PERIOD_GROUP = new VocabularyGroup(WORK_PERIODS, ({ words }) => words);

export function isScheduleAsked({ utterance }: Clause): boolean {
  return utterance.prompt.topics.includes('schedule') && !utterance.prompt.isAboutCurrentJob;
}

function isInPeriodList(clause: Clause, date: DateMention): boolean {
  return findPeriodLists(clause).some(
    (list) => overlapsRanges(date, [list]) && list.end - list.start > date.end - date.start,
  );
}

function hasRecurrenceCue(clause: Clause, date: DateMention): boolean {
  if (HABIT.occursIn(clause.sentence)) return true;
  if ([ONLY, EXCEPTION, PART_OF_DAY].some((cue) => cue.occursIn(clause))) return true;
  return isScheduleAsked(clause) && RECURRENCE_LEAD_IN.matchBefore(clause, date.start) !== null;
}

function isAboutStart(clause: Clause): boolean {
  if (isAsked(clause, 'start') || START_STATEMENT.occursIn(clause)) return true;
  return CONCLUSION.matchAt(clause, 0) !== null && !isNegated(clause) && !isScheduleAsked(clause);
}

/** Returns true when a weekday means every such day ("Monday to Friday") and not the next one. */
export function isRecurringDay(clause: Clause, date: DateMention): boolean {
  if (date.kind !== 'weekday' || !NAMED_DAY.matchAt(clause, date.start)) return false;
  if (isInPeriodList(clause, date) || HABIT.matchAt(clause, date.start - 1)) return true;
  if (START_PREPOSITION.matchBefore(clause, date.start)) return false;
  if (hasRecurrenceCue(clause, date) && !START_STATEMENT.occursIn(clause)) return true;
  return !isAboutStart(clause) || (isScheduleAsked(clause) && isNegated(clause));
}

function matchPeriodAt(clause: Clause, start: number): PeriodList | null {
  const { language } = clause;
  const day = NAMED_DAY.matchAt(clause, start);
  if (day) {
    const name = joinTokens(sliceSegment(clause, start, day.end)).toLowerCase();
    return { start, end: day.end, periods: [language === 'en' ? capitalize(name) : name] };
  }
  const period = WORK_PERIOD_GROUP.matchAt(clause, start);
  return period && { start, end: period.range.end, periods: [period.item.name[language]] };
}

/** Finds the periods in a clause, and joins those that form a list or a range. */
function findPeriodLists(clause: Clause): PeriodList[] {
  const lists: PeriodList[] = [];
  for (const match of scanTokens(clause.tokens, (start) => matchPeriodAt(clause, start))) {
    const list = lists.at(-1);
    const gap = sliceSegment(clause, list?.end ?? 0, match.start);
    if (list && RANGE_CONNECTOR.occursIn(gap)) {
      list.periods.push(
        [list.periods.pop(), ...match.periods].join(WORDING[clause.language].rangeSeparator),
      );
      list.end = match.end;
    } else if (list && LIST_CONNECTOR.skipForward(gap, 0) === gap.tokens.length) {
      list.periods.push(...match.periods);
      list.end = match.end;
    } else {
      lists.push(match);
    }
  }
  return lists;
}

export function findRecurringPeriods(clause: Clause): (PeriodList & ValueContext)[] {
  const singleDates = clause.dates.filter((date) => !isRecurringDay(clause, date));
  const lists = findPeriodLists(clause).filter((list) => !overlapsRanges(list, singleDates));
  return addValueContexts(clause, lists);
}

/** Finds "from nine to two" and "van 9 tot 17 uur": a range that passes noon is no amount. */
export function findWorkingTimes(clause: Clause): TokenRange[] {
  return TIME_LIMIT.findAll(clause).filter(({ start, end }) => {
    const [from, to] = clause.tokens.slice(start, end).flatMap(({ value }) => value ?? []);
    if (from === undefined || to === undefined || from > MAX_SPOKEN_CLOCK_HOUR) return false;
    const isOfficeDay =
      from <= OFFICE_HOURS.latestStart &&
      to > MAX_SPOKEN_CLOCK_HOUR &&
      to <= OFFICE_HOURS.latestEnd;
    return to < from || (isOfficeDay && !PER_WEEK.occursIn(clause));
  });
}

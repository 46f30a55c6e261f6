import { type DateMention, scanTokens, type TokenRange } from '../../language';
import type { Clause } from '../conversation/Conversation';
import {
  joinTokens,
  listContentWords,
  overlapsRanges,
  sliceSegment,
} from '../conversation/segments';
import { getStance, isNegated } from '../conversation/stance';
import { describesCurrentJob, isAsked } from '../conversation/topics';
import { addValueContexts, type ValueContext } from '../conversation/valueContexts';
import { capitalize } from '../text/formatting';
import { WORDING } from '../text/wording';
import {
  CONCLUSION,
  OWN_ABILITY,
  START_PREPOSITION,
  START_STATEMENT,
} from '../vocabulary/availability';
import { MEETING } from '../vocabulary/meetings';
import { THIRD_PARTY } from '../vocabulary/modality';
import { FAREWELL } from '../vocabulary/replies';
import {
  ANY_TIME,
  DIRECT_NEGATION,
  INABILITY_QUESTION,
  LIST_CONNECTOR,
  NAMED_DAY,
  ONLY,
  OTHER_COMMITMENT,
  RANGE_CONNECTOR,
  TIME_LIMIT,
  WORK_PERIODS,
  WORK_STATEMENT,
  WORK_WORD,
} from '../vocabulary/schedule';
import { HOURS_TOPIC } from '../vocabulary/topics';

/** Days or shifts that the candidate can, can only, or cannot work. */
export interface ScheduleRule {
  clause: Clause;
  /** Display names, such as "weekends" or "Monday to Thursday". */
  periods: string[];
  polarity: 'can' | 'only' | 'cannot';
}

interface PeriodList extends TokenRange {
  periods: string[];
}

function isScheduleAsked({ utterance }: Clause): boolean {
  return utterance.prompt.topics.includes('schedule') && !utterance.prompt.isAboutCurrentJob;
}

/** Returns true when a weekday means every such day ("Monday to Friday") and not the next one. */
export function isRecurringDay(clause: Clause, date: DateMention): boolean {
  if (date.kind !== 'weekday' || !NAMED_DAY.matchAt(clause, date.start)) return false;
  if (
    findPeriodLists(clause).some(
      (list) => overlapsRanges(date, [list]) && list.end - list.start > date.end - date.start,
    )
  )
    return true;
  if (START_PREPOSITION.matchBefore(clause, date.start)) return false;
  if (ONLY.occursIn(clause) && !START_STATEMENT.occursIn(clause)) return true;
  const isAboutStart =
    isAsked(clause, 'start') ||
    START_STATEMENT.occursIn(clause) ||
    (CONCLUSION.matchAt(clause, 0) && !isNegated(clause) && !isScheduleAsked(clause));
  return !isAboutStart || (isScheduleAsked(clause) && isNegated(clause));
}

function matchPeriodAt(clause: Clause, start: number): PeriodList | null {
  const { language } = clause;
  const day = NAMED_DAY.matchAt(clause, start);
  if (day) {
    const name = joinTokens(sliceSegment(clause, start, day.end)).toLowerCase();
    return { ...day, periods: [language === 'en' ? capitalize(name) : name] };
  }
  for (const { name, words } of WORK_PERIODS) {
    const match = words.matchAt(clause, start);
    if (match) return { ...match, periods: [name[language]] };
  }
  return null;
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

function findRecurringPeriods(clause: Clause): (PeriodList & ValueContext)[] {
  const singleDates = clause.dates.filter((date) => !isRecurringDay(clause, date));
  const lists = findPeriodLists(clause).filter((list) => !overlapsRanges(list, singleDates));
  return addValueContexts(clause, lists);
}

function readOwnPolarity(
  clause: Clause,
  { before, after, scope }: ValueContext,
): ScheduleRule['polarity'] | null {
  const { topics, question } = clause.utterance.prompt;
  const isBare =
    listContentWords(before).length === 0 &&
    ((!clause.utterance.isPunctuated &&
      clause.dates.length !== 1 &&
      clause === clause.utterance.clauses[0]) ||
      listContentWords(after).length === 0);
  const isAnswer = isScheduleAsked(clause) || topics.includes('start') || topics.includes('hours');
  // Outside an answer about work, "Friday I can't" is about an appointment or a deadline.
  const isStatement =
    WORK_STATEMENT.occursIn(clause) &&
    (isAnswer || clause.dates.length !== 1 || WORK_WORD.occursIn(clause));
  if (!isStatement && !(isAnswer && isBare)) {
    if (!isScheduleAsked(clause)) return null;
    if (ONLY.occursIn(before) && !isNegated(scope)) return 'only';
    return OTHER_COMMITMENT.occursIn(scope) || isNegated(scope) ? 'cannot' : null;
  }
  if (isNegated(scope) || DIRECT_NEGATION.matchBefore(before)) return 'cannot';
  if (!isStatement && OTHER_COMMITMENT.occursIn(scope)) return 'cannot';
  if (ONLY.occursIn(scope)) return 'only';
  // "Weekends I can't. Monday to Friday, any shift." has already answered which days do not work.
  const isFirstSentence = clause.utterance.clauses
    .slice(0, 3)
    .every(
      (other) =>
        other.sentence === clause.sentence || other.index > clause.index || !isNegated(other),
    );
  const isFragment =
    isFirstSentence && after.tokens.length === 0 && !WORK_STATEMENT.occursIn(clause);
  return isFragment && INABILITY_QUESTION.occursIn(question) ? 'cannot' : 'can';
}

function readProposedPolarity(
  clause: Clause,
  { before, scope }: ValueContext,
): ScheduleRule['polarity'] | null {
  if (!clause.isQuestion || !isScheduleAsked(clause)) return null;
  const stance = getStance(clause.utterance.next);
  const isNegative = isNegated(scope) || DIRECT_NEGATION.matchBefore(before) !== null;
  if (stance === 'approved') return 'can';
  if (stance === 'affirmed') return isNegative ? 'cannot' : 'can';
  return stance === 'refused' && !isNegative ? 'cannot' : null;
}

/** Finds "from nine to two". A range that runs downward passes noon, so it is no amount. */
export function findWorkingTimes(clause: Clause): TokenRange[] {
  return TIME_LIMIT.findAll(clause).filter(({ start, end }) => {
    const [from, to] = clause.tokens.slice(start, end).flatMap(({ value }) => value ?? []);
    return from !== undefined && to !== undefined && to < from && from <= 12;
  });
}

/** Reads a schedule that names no day or shift: "any day", "only after three o'clock". */
function readUnnamedRule(clause: Clause): ScheduleRule[] {
  const isStatement =
    ((isAsked(clause, 'hours') || OWN_ABILITY.occursIn(clause)) &&
      findWorkingTimes(clause).length > 0) ||
    (WORK_STATEMENT.occursIn(clause) && (WORK_WORD.occursIn(clause) || ONLY.occursIn(clause)));
  if (clause.side === 'user' || clause.isQuestion || (!isScheduleAsked(clause) && !isStatement))
    return [];
  const polarity = isNegated(clause) ? 'cannot' : 'can';
  if (ANY_TIME.occursIn(clause) && polarity === 'can') {
    return [{ clause, periods: [WORDING[clause.language].anyTime], polarity }];
  }
  const limit = TIME_LIMIT.findFirst(clause);
  if (!limit || overlapsRanges(limit, clause.dates) || HOURS_TOPIC.matchAt(clause, limit.end))
    return [];
  const phrase = sliceSegment(clause, limit.start, limit.end);
  const isClockTime =
    phrase.tokens.every(({ value = 0 }) => value <= 12) &&
    (isStatement || !isAsked(clause, 'hours'));
  return isClockTime ? [{ clause, periods: [joinTokens(phrase).toLowerCase()], polarity }] : [];
}

function readRules(clause: Clause): ScheduleRule[] {
  const lists = findRecurringPeriods(clause);
  if (lists.length === 0) return readUnnamedRule(clause);
  const isOffTopic = [MEETING, FAREWELL, THIRD_PARTY].some((subject) => subject.occursIn(clause));
  if (isOffTopic || describesCurrentJob(clause) || (clause.side === 'remote' && clause.isQuestion))
    return [];
  return lists.flatMap((list) => {
    const polarity =
      clause.side === 'remote' ? readOwnPolarity(clause, list) : readProposedPolarity(clause, list);
    return polarity ? [{ clause, periods: list.periods, polarity }] : [];
  });
}

/** Returns the candidate's working days and shifts. The last statement about a period wins. */
export function extractSchedule(clauses: Clause[]): ScheduleRule[] {
  const rules = clauses.flatMap(readRules);
  const getKey = (period: string): string => period.replace(/(s|en)$/, '');
  const latestRules = new Map(
    rules.flatMap((rule) => rule.periods.map((period) => [getKey(period), rule] as const)),
  );
  return rules
    .map((rule) => ({
      ...rule,
      periods: [...new Set(rule.periods)].filter(
        (period) => latestRules.get(getKey(period)) === rule,
      ),
    }))
    .filter(({ periods }) => periods.length > 0);
}

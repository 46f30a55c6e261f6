import type { Clause, Segment } from '../conversation/Conversation';
import {
  joinTokens,
  listContentWords,
  listOpeningClauses,
  overlapsRanges,
  removeRanges,
  sliceSegment,
} from '../conversation/segments';
import { getStance, isNegated } from '../conversation/stance';
import { describesCurrentJob, isAsked } from '../conversation/topics';
import type { ValueContext } from '../conversation/valueContexts';
import { WORDING } from '../text/wording';
import { OWN_ABILITY } from '../vocabulary/availability';
import { MEETING } from '../vocabulary/meetings';
import { THIRD_PARTY } from '../vocabulary/modality';
import { FAREWELL } from '../vocabulary/replies';
import {
  ANY_TIME,
  DIRECT_NEGATION,
  EXCEPTION,
  INABILITY_QUESTION,
  ONLY,
  OTHER_COMMITMENT,
  PART_OF_DAY,
  TIME_LIMIT,
  WORK_STATEMENT,
  WORK_WORD,
} from '../vocabulary/schedule';
import { HOURS_TOPIC } from '../vocabulary/topics';
import {
  findRecurringPeriods,
  findWorkingTimes,
  isScheduleAsked,
  MAX_SPOKEN_CLOCK_HOUR,
} from './findPeriods';

type Polarity = 'can' | 'only' | 'cannot';

/** Days or shifts that the candidate can, can only, or cannot work. */
export interface ScheduleRule {
  clause: Clause;
  /** Display names, such as "weekends" or "Monday to Thursday". */
  periods: string[];
  polarity: Polarity;
}

function followsWorkQuestion(clause: Clause): boolean {
  const { topics } = clause.utterance.prompt;
  return isScheduleAsked(clause) || topics.includes('start') || topics.includes('hours');
}

/** Outside an answer about work, "Friday I can't" is about an appointment or a deadline. */
function statesWorkingDays(clause: Clause): boolean {
  if (!WORK_STATEMENT.occursIn(clause)) return false;
  return followsWorkQuestion(clause) || clause.dates.length !== 1 || WORK_WORD.occursIn(clause);
}

/** Returns true for an answer that consists of periods, such as "evenings and weekends". */
function isBareAnswer(clause: Clause, { before, after }: ValueContext): boolean {
  if (!followsWorkQuestion(clause) || hasWordsBesideTimes(before)) return false;
  const { isPunctuated, clauses } = clause.utterance;
  // Without punctuation, anything can follow the periods that open an answer.
  const opensRawAnswer = !isPunctuated && clause === clauses[0] && clause.dates.length !== 1;
  return opensRawAnswer || !hasWordsBesideTimes(after);
}

function hasWordsBesideTimes(words: Segment): boolean {
  const times = [TIME_LIMIT, PART_OF_DAY, ANY_TIME, DIRECT_NEGATION].flatMap((time) =>
    time.findAll(words),
  );
  return listContentWords(removeRanges(words, times)).length > 0;
}

/** Returns true for "Sundays" after "which days can't you work?". */
function answersInabilityQuestion(clause: Clause, { after }: ValueContext): boolean {
  const { utterance, sentence } = clause;
  const isFragment = after.tokens.length === 0 && !WORK_STATEMENT.occursIn(clause);
  if (!isFragment || !INABILITY_QUESTION.occursIn(utterance.prompt.question)) return false;
  // In "Weekends I can't. Monday to Friday, any shift.", the first sentence is the answer.
  return !listOpeningClauses(utterance).some(
    (earlier) =>
      earlier.index < clause.index && earlier.sentence !== sentence && isNegated(earlier),
  );
}

/** Reads an answer that gives a reason: "on Wednesdays I have class". */
function readImpliedPolarity({ before, scope }: ValueContext): Polarity | null {
  if (isNegated(scope)) return 'cannot';
  if (ONLY.occursIn(before)) return 'only';
  return OTHER_COMMITMENT.occursIn(scope) ? 'cannot' : null;
}

function readOwnPolarity(clause: Clause, context: ValueContext): Polarity | null {
  const { before, scope } = context;
  const isStatement = statesWorkingDays(clause);
  if (EXCEPTION.matchBefore(before) && (isStatement || followsWorkQuestion(clause))) {
    return 'cannot';
  }
  if (!isStatement && !isBareAnswer(clause, context)) {
    return isScheduleAsked(clause) ? readImpliedPolarity(context) : null;
  }
  if (isNegated(scope) || DIRECT_NEGATION.matchBefore(before)) return 'cannot';
  if (!isStatement && OTHER_COMMITMENT.occursIn(scope)) return 'cannot';
  if (ONLY.occursIn(scope)) return 'only';
  return answersInabilityQuestion(clause, context) ? 'cannot' : 'can';
}

function readProposedPolarity(clause: Clause, { before, scope }: ValueContext): Polarity | null {
  if (!clause.isQuestion || !isScheduleAsked(clause)) return null;
  const stance = getStance(clause.utterance.next);
  const isNegative = isNegated(scope) || DIRECT_NEGATION.matchBefore(before) !== null;
  if (stance === 'approved') return 'can';
  if (stance === 'affirmed') return isNegative ? 'cannot' : 'can';
  return stance === 'refused' && !isNegative ? 'cannot' : null;
}

function statesWorkingTimes(clause: Clause): boolean {
  const isAboutOwnHours = isAsked(clause, 'hours') || OWN_ABILITY.occursIn(clause);
  if (isAboutOwnHours && findWorkingTimes(clause).length > 0) return true;
  return WORK_STATEMENT.occursIn(clause) && (WORK_WORD.occursIn(clause) || ONLY.occursIn(clause));
}

/** Reads a schedule that names no day or shift: "any day", "only after three o'clock". */
function readUnnamedRule(clause: Clause): ScheduleRule[] {
  if (clause.side === 'user' || clause.isQuestion) return [];
  const isStatement = statesWorkingTimes(clause);
  if (!isStatement && !isScheduleAsked(clause)) return [];
  const polarity = isNegated(clause) ? 'cannot' : 'can';
  if (ANY_TIME.occursIn(clause) && polarity === 'can') {
    return [{ clause, periods: [WORDING[clause.language].anyTime], polarity }];
  }
  const limit = TIME_LIMIT.findFirst(clause);
  if (!limit || overlapsRanges(limit, clause.dates) || HOURS_TOPIC.matchAt(clause, limit.end)) {
    return [];
  }
  const phrase = sliceSegment(clause, limit.start, limit.end);
  const isClockTime =
    phrase.tokens.every(({ value = 0 }) => value <= MAX_SPOKEN_CLOCK_HOUR) &&
    (isStatement || !isAsked(clause, 'hours'));
  return isClockTime ? [{ clause, periods: [joinTokens(phrase).toLowerCase()], polarity }] : [];
}

function readRules(clause: Clause): ScheduleRule[] {
  const lists = findRecurringPeriods(clause);
  if (lists.length === 0) return readUnnamedRule(clause);
  // "Maandag tot vrijdag" has the form of a goodbye.
  const isFarewell = FAREWELL.occursIn(clause) && !isScheduleAsked(clause);
  const isOffTopic = isFarewell || MEETING.occursIn(clause) || THIRD_PARTY.occursIn(clause);
  const isCandidateQuestion = clause.side === 'remote' && clause.isQuestion;
  if (isOffTopic || isCandidateQuestion || describesCurrentJob(clause)) return [];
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

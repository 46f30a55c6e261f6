import { type DateMention, findDurations } from '../../language';
import type { Clause } from '../conversation/Conversation';
import { refineDate } from '../conversation/refineDate';
import {
  getSiblingClause,
  getUtteranceDistance,
  listSiblingClauses,
  overlapsRanges,
} from '../conversation/segments';
import { isAsked, isPastTense } from '../conversation/topics';
import { addValueContexts } from '../conversation/valueContexts';
import {
  AFTERWARDS,
  CONCLUSION,
  DAY_AFTER,
  END_PREPOSITION,
  JOB_ENDING,
  NOTICE_PERIOD,
} from '../vocabulary/availability';
import { MEETING } from '../vocabulary/meetings';
import { DELIVERABLE } from '../vocabulary/nouns';
import { CORRECTION, FAREWELL } from '../vocabulary/replies';
import {
  DATE_QUESTION,
  OTHER_TOPIC,
  OTHER_WHEN_QUESTION,
  SCHEDULE_TOPIC,
  START_TOPIC,
} from '../vocabulary/topics';
import { selectClaim, STRENGTH } from './claims';
import { isRecurringDay } from './findPeriods';
import {
  type ContextualDate,
  isStartStatement,
  MAX_CLAIM_DISTANCE,
  rateOwnDate,
  rateProposedDate,
  type StartClaim,
  type StartRating,
  STATED_START,
} from './rateStartDate';
import { readUndatedStart } from './readUndatedStart';

/** Dates that come up in any conversation, and so say little about its subject. */
const NEAR_DATE_KINDS: DateMention['kind'][] = [
  'today',
  'tomorrow',
  'weekday',
  'thisWeek',
  'nextWeek',
  'vague',
  'month',
];

function isBareStartDate({ utterance, dates, tokens, contentWords }: Clause): boolean {
  const endsRawClause = !utterance.isPunctuated && dates.at(-1)?.end === tokens.length;
  return (contentWords.length === 0 || endsRawClause) && dates.some(({ startDate }) => startDate);
}

function refersToClaim(clause: Clause, { date }: StartClaim): boolean {
  return (
    START_TOPIC.occursIn(clause) ||
    clause.dates.some(({ startDate }) => startDate === date.startDate)
  );
}

/** Returns true when a bare date follows up on the start that was last named. */
function continuesClaim(clause: Clause, previous: StartClaim | undefined): boolean {
  if (!previous || !isBareStartDate(clause)) return false;
  if (previous.clause.utterance === clause.utterance) return true;
  const leadIn = listSiblingClauses(clause, -2, 0);
  if (!leadIn.some((sibling) => CORRECTION.occursIn(sibling))) return false;
  const isNearby = getUtteranceDistance(previous.clause, clause) <= MAX_CLAIM_DISTANCE;
  return isNearby || leadIn.some((sibling) => refersToClaim(sibling, previous));
}

/** "My contract ends on the 12th, | so the 15th" is about the start, whatever was asked. */
function concludesFromEnding(clause: Clause): boolean {
  if (clause.side === 'user' || !CONCLUSION.matchAt(clause, 0) || clause.contentWords.length > 0) {
    return false;
  }
  const previous = getSiblingClause(clause, -1);
  return (
    previous !== undefined &&
    (NOTICE_PERIOD.occursIn(previous) ||
      JOB_ENDING.occursIn(previous) ||
      previous.dates.some(({ start }) => END_PREPOSITION.matchBefore(previous, start)))
  );
}

/** A candidate who answers a question with nothing but a date gives their start, however it was asked. */
function answersWithDate(clause: Clause): boolean {
  const { utterance, side, contentWords, dates } = clause;
  const { question } = utterance.prompt;
  const opensAnswer = utterance.clauses
    .slice(0, 3)
    .every((other) => other.index > clause.index || other.contentWords.length === 0);
  if (side === 'user' || !opensAnswer || contentWords.length > 0 || clause.clockTimes.length > 0) {
    return false;
  }
  if (!utterance.previous?.clauses.at(-1)?.isQuestion && utterance.isPunctuated) return false;
  const hasNearDate = dates.some(({ kind }) => NEAR_DATE_KINDS.includes(kind));
  if (hasNearDate && !DATE_QUESTION.occursIn(question)) return false;
  const otherSubjects = [OTHER_WHEN_QUESTION, OTHER_TOPIC, DELIVERABLE, MEETING, SCHEDULE_TOPIC];
  return !isPastTense(question) && !otherSubjects.some((subject) => subject.occursIn(question));
}

/** "Within half an hour" parses as a date, and is more often a travel time. */
function hasDurationAsDate({ tokens, language, dates }: Clause): boolean {
  return findDurations(tokens, language).some((duration) => overlapsRanges(duration, dates));
}

function listStartDates(clause: Clause): ContextualDate[] {
  if (clause.dates.length === 0 || FAREWELL.occursIn(clause)) return [];
  if (hasDurationAsDate(clause) && !isStartStatement(clause)) return [];
  const hasNamedDate = clause.dates.some(({ kind }) => kind !== 'immediate');
  return addValueContexts(clause, clause.dates).filter((date) => {
    if (date.kind !== 'immediate') return date.kind !== 'past' && !isRecurringDay(clause, date);
    // In "on 1 March I can start right away", the named date is the start.
    return !hasNamedDate && !AFTERWARDS.occursIn(clause) && !DAY_AFTER.occursIn(clause);
  });
}

function rateDate(clause: Clause, date: ContextualDate, isOnTopic: boolean): StartRating | null {
  return clause.side === 'remote'
    ? rateOwnDate(clause, date, isOnTopic)
    : rateProposedDate(clause, date, isOnTopic);
}

/** Returns true for a date that would be the start if the question before it had asked for one. */
function isPossibleStart(clause: Clause, date: ContextualDate, today: string): boolean {
  if (!date.startDate || date.startDate === today) return false;
  if (NEAR_DATE_KINDS.includes(date.kind) || clause.clockTimes.length > 0) return false;
  return rateDate(clause, date, true) === STATED_START;
}

/** Returns true for the user's echo of a start, and for "the 27th, | after Christmas". */
function repeatsClaim(clause: Clause, { startDate }: DateMention, claim?: StartClaim): boolean {
  if (claim?.relation !== 'from') return false;
  if (clause.side === 'user') return startDate === null || startDate === claim.date.startDate;
  return startDate === null && clause.sentence === claim.clause.sentence;
}

/** Returns when the candidate can start, or null when the call does not say. */
export function extractStart(clauses: Clause[], today: string): StartClaim | null {
  const claims: StartClaim[] = [];
  const possibleClaims: StartClaim[] = [];
  let discussedDate: DateMention | null = null;
  for (const clause of clauses) {
    const undatedClaim = readUndatedStart(clause, today, claims.at(-1));
    if (undatedClaim) claims.push(undatedClaim);
    for (const mention of listStartDates(clause)) {
      const previous = claims.at(-1);
      const isOnTopic =
        isAsked(clause, 'start') ||
        continuesClaim(clause, previous) ||
        concludesFromEnding(clause) ||
        answersWithDate(clause);
      const rating = rateDate(clause, mention, isOnTopic);
      const date = refineDate(discussedDate, mention);
      if (isOnTopic || rating || date.monthStart) discussedDate = date;
      if (rating && !repeatsClaim(clause, date, previous)) claims.push({ clause, date, ...rating });
      if (!rating && isPossibleStart(clause, mention, today)) {
        possibleClaims.push({ clause, date, relation: 'from', strength: STRENGTH.possible });
      }
    }
  }
  return selectClaim([...possibleClaims, ...claims]);
}

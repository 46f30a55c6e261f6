import type { DateMention } from '../../language';
import type { Clause } from '../conversation/Conversation';
import { getSiblingClause, listContentWords, listSiblingClauses } from '../conversation/segments';
import { isCondition } from '../conversation/sentences';
import { getStance, isAgreement, isNegated, precedesOtherQuestion } from '../conversation/stance';
import { isAsked, isPastTense, isReadBack } from '../conversation/topics';
import type { ValueContext } from '../conversation/valueContexts';
import { isSensitive } from '../text/sensitiveData';
import {
  ABSENCE,
  AFTER_PREPOSITION,
  CALENDAR_REMARK,
  CONCLUSION,
  END_PREPOSITION,
  ENDING,
  OTHER_DATE_SUBJECT,
  OTHER_START,
  OWN_ABILITY,
  START_PREPOSITION,
  START_STATEMENT,
  UNAVAILABILITY,
} from '../vocabulary/availability';
import { PREPOSITION, SUBJECT_PRONOUN } from '../vocabulary/grammar';
import { OWN_PROPOSAL, THIRD_PARTY } from '../vocabulary/modality';
import { DELIVERABLE } from '../vocabulary/nouns';
import { CORRECTION } from '../vocabulary/replies';
import { WORK_WORD } from '../vocabulary/schedule';
import { OTHER_TOPIC, START_TOPIC } from '../vocabulary/topics';
import { STRENGTH, type Strength } from './claims';

export interface StartRating {
  /** The candidate can start on the date, at an unnamed time after it, or not before it. */
  relation: 'from' | 'after' | 'notBefore';
  strength: Strength;
}

export interface StartClaim extends StartRating {
  clause: Clause;
  date: DateMention;
}

/** A claim stays under discussion for this many utterances. */
export const MAX_CLAIM_DISTANCE = 2;

export type ContextualDate = DateMention & ValueContext;

export const STATED_START: StartRating = { relation: 'from', strength: STRENGTH.stated };
const MENTIONED_START: StartRating = { relation: 'from', strength: STRENGTH.mentioned };
const MENTIONED_END: StartRating = { relation: 'after', strength: STRENGTH.mentioned };

export function isStartStatement(clause: Clause): boolean {
  return START_STATEMENT.occursIn(clause) && !OTHER_START.occursIn(clause) && !isPastTense(clause);
}

function hasStartPreposition({ before }: ContextualDate): boolean {
  return START_PREPOSITION.matchBefore(before) !== null;
}

function hasEndPreposition(clause: Clause, { before, start }: ContextualDate): boolean {
  return (END_PREPOSITION.matchBefore(before) ?? END_PREPOSITION.matchAt(clause, start)) !== null;
}

/** A candidate has few other reasons to name a calendar day on its own. */
function isStandaloneDay(clause: Clause, date: ContextualDate): boolean {
  if (date.kind !== 'calendarDay' && date.kind !== 'dayOfMonth') return false;
  if (clause.contentWords.length > 0 || CALENDAR_REMARK.occursIn(clause)) return false;
  const context = [clause.utterance.prompt.question, getSiblingClause(clause, -1) ?? clause];
  return (
    !hasEndPreposition(clause, date) && !context.some((words) => OTHER_DATE_SUBJECT.occursIn(words))
  );
}

/** Returns true when the candidate brings up a start date without being asked. */
function isVolunteered(clause: Clause, date: ContextualDate): boolean {
  if (isStartStatement(clause)) return true;
  if (clause.isQuestion || clause.clockTimes.length > 0 || OTHER_START.occursIn(clause)) {
    return false;
  }
  if (isStandaloneDay(clause, date)) return true;
  const isAboutSelf = OWN_ABILITY.occursIn(clause);
  if (hasStartPreposition(date)) {
    const { question } = clause.utterance.prompt;
    return isAboutSelf || (clause.contentWords.length === 0 && !OTHER_TOPIC.occursIn(question));
  }
  if (!isAboutSelf) return false;
  if (hasEndPreposition(clause, date)) return isNegated(date.scope) && date.kind !== 'weekday';
  const isDistantDay = date.kind === 'calendarDay' || date.kind === 'weeksAhead';
  const isConclusion =
    CONCLUSION.matchAt(clause, 0) !== null && listContentWords(date.after).length === 0;
  return isDistantDay || isConclusion || WORK_WORD.occursIn(clause);
}

/** Returns true for the first date in the answer to "when does your contract end?". */
function answersEndingQuestion(clause: Clause, date: ContextualDate): boolean {
  const { prompt, clauses } = clause.utterance;
  if (!ENDING.occursIn(prompt.question) || CONCLUSION.matchAt(clause, 0)) return false;
  return (
    clause === clauses.find(({ dates }) => dates.length > 0) &&
    date.start === clause.dates[0]?.start
  );
}

/** Returns true for "after the holidays 16 August" and "no wait i am away then the 19th". */
function concludesRemark(clause: Clause, { before, after }: ContextualDate): boolean {
  if (PREPOSITION.matchBefore(before)) return false;
  if (AFTER_PREPOSITION.occursIn(before)) return true;
  const followsCorrection = listSiblingClauses(clause, -2, 0).some((sibling) =>
    CORRECTION.occursIn(sibling),
  );
  return followsCorrection && after.tokens.length === 0;
}

/** Rates a date that has no preposition or verb to say that it is a start. */
function rateUnmarkedDate(clause: Clause, date: ContextualDate): StartRating | null {
  const { scope, kind } = date;
  if (ENDING.occursIn(scope) || answersEndingQuestion(clause, date)) return MENTIONED_END;
  const isBare = clause.contentWords.length === 0;
  if (isBare || concludesRemark(clause, date) || OWN_ABILITY.occursIn(scope)) return STATED_START;
  const isAside = SUBJECT_PRONOUN.occursIn(scope) && clause !== clause.utterance.clauses[0];
  if (kind === 'weekday' && isAside) return null;
  return ABSENCE.occursIn(scope) || isSensitive(scope) ? MENTIONED_END : MENTIONED_START;
}

/** Rates a date that the candidate names. `isOnTopic` says that their start is under discussion. */
export function rateOwnDate(
  clause: Clause,
  date: ContextualDate,
  isOnTopic: boolean,
): StartRating | null {
  const { before, scope } = date;
  if (clause.isQuestion && clause.contentWords.length > 0 && !OWN_PROPOSAL.occursIn(clause)) {
    return null;
  }
  if (THIRD_PARTY.occursIn(before) || !(isOnTopic || isVolunteered(clause, date))) return null;
  if (hasEndPreposition(clause, date)) {
    // "Not before 1 March" starts on that day; "I am away until 1 March" leaves the day open.
    if (!isNegated(scope)) return MENTIONED_END;
    return { relation: date.dueDate ? 'from' : 'notBefore', strength: STRENGTH.implied };
  }
  // "Not available in the last week of May" splits into two dates, and the negation covers both.
  if (isNegated(scope) || (date.kind === 'month' && UNAVAILABILITY.occursIn(clause))) return null;
  if (AFTER_PREPOSITION.matchBefore(before)) {
    return { relation: 'after', strength: STRENGTH.implied };
  }
  if (hasStartPreposition(date) && !ABSENCE.occursIn(scope)) return STATED_START;
  if (isStartStatement(clause) || date.kind === 'immediate') return STATED_START;
  return rateUnmarkedDate(clause, date);
}

function isBareDay({ contentWords, clockTimes }: Clause): boolean {
  return contentWords.length === 0 && clockTimes.length === 0;
}

function isStartReadBack(clause: Clause): boolean {
  if (!isBareDay(clause) || !isReadBack(clause, 'start') || isNegated(clause)) return false;
  return !ENDING.occursIn(clause.utterance.previous?.prompt.question ?? clause);
}

/** "They were thinking of 4 October." */
function suggestsStart(clause: Clause, { kind }: ContextualDate): boolean {
  const { contentWords, clockTimes, sentence } = clause;
  if (kind !== 'calendarDay' || contentWords.length > 1 || clockTimes.length > 0) return false;
  return !ABSENCE.occursIn(clause) && !DELIVERABLE.occursIn(sentence);
}

/** Returns false when a "yes" after the clause would not be about this date. */
function isOpenToAgreement(clause: Clause, date: ContextualDate): boolean {
  if (isNegated(date.scope) || hasEndPreposition(clause, date)) return false;
  if (clause.sentence.clauses.some(isCondition) && !clause.isQuestion) return false;
  return !precedesOtherQuestion(clause) || isAsked(clause, 'start');
}

/** A date that the user names counts only when the candidate agrees to it. */
export function rateProposedDate(
  clause: Clause,
  date: ContextualDate,
  isOnTopic: boolean,
): StartRating | null {
  if (isStartReadBack(clause)) return STATED_START;
  if (!isOpenToAgreement(clause, date)) return null;
  const stance = getStance(clause.utterance.next);
  const hasStartCue =
    isBareDay(clause) || hasStartPreposition(date) || START_TOPIC.occursIn(clause);
  if (isStartStatement(clause) || (isOnTopic && hasStartCue)) {
    return isAgreement(stance) ? STATED_START : null;
  }
  return stance === 'approved' && suggestsStart(clause, date) ? MENTIONED_START : null;
}

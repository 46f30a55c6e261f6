import type { DateMention } from '../../language';
import type { Clause } from '../conversation/Conversation';
import { getSiblingClause } from '../conversation/segments';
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

/** Returns true when the candidate brings up a start date without being asked. */
function isVolunteered(clause: Clause, date: ContextualDate): boolean {
  if (isStartStatement(clause)) return true;
  if (clause.isQuestion || clause.clockTimes.length > 0 || OTHER_START.occursIn(clause))
    return false;
  const isAboutSelf = OWN_ABILITY.occursIn(clause);
  // A candidate has few other reasons to name a calendar day on its own.
  const isBareDay =
    !CALENDAR_REMARK.occursIn(clause) &&
    (date.kind === 'calendarDay' || date.kind === 'dayOfMonth') &&
    clause.contentWords.length === 0;
  const context = [clause.utterance.prompt.question, getSiblingClause(clause, -1) ?? clause];
  if (
    isBareDay &&
    !hasEndPreposition(clause, date) &&
    !context.some((words) => OTHER_DATE_SUBJECT.occursIn(words))
  )
    return true;
  if (hasStartPreposition(date)) {
    const { question } = clause.utterance.prompt;
    return isAboutSelf || (clause.contentWords.length === 0 && !OTHER_TOPIC.occursIn(question));
  }
  if (hasEndPreposition(clause, date))
    return isAboutSelf && isNegated(date.scope) && date.kind !== 'weekday';
  const isConclusion = CONCLUSION.matchAt(clause, 0) !== null;
  return (
    isAboutSelf &&
    (isConclusion ||
      WORK_WORD.occursIn(clause) ||
      date.kind === 'calendarDay' ||
      date.kind === 'weeksAhead')
  );
}

/** Rates a date that the candidate names. `isOnTopic` says that their start is under discussion. */
export function rateOwnDate(
  clause: Clause,
  date: ContextualDate,
  isOnTopic: boolean,
): StartRating | null {
  const { before, scope } = date;
  const isStatement = isStartStatement(clause);
  const isBare = clause.contentWords.length === 0;
  if (clause.isQuestion && !isBare && !OWN_PROPOSAL.occursIn(clause)) return null;
  if (THIRD_PARTY.occursIn(before) || !(isOnTopic || isVolunteered(clause, date))) return null;
  if (hasEndPreposition(clause, date)) {
    // "Not before 1 March" starts on that day; "I am away until 1 March" leaves the day open.
    if (!isNegated(scope)) return MENTIONED_END;
    return { relation: date.dueDate ? 'from' : 'notBefore', strength: STRENGTH.implied };
  }
  if (isNegated(scope)) return null;
  if (AFTER_PREPOSITION.matchBefore(before))
    return { relation: 'after', strength: STRENGTH.implied };
  if (hasStartPreposition(date) && !ABSENCE.occursIn(scope)) return STATED_START;
  if (isStatement || date.kind === 'immediate') return STATED_START;
  const { question } = clause.utterance.prompt;
  const answersEnding =
    ENDING.occursIn(question) &&
    !CONCLUSION.matchAt(clause, 0) &&
    clause === clause.utterance.clauses.find(({ dates }) => dates.length > 0);
  if (ENDING.occursIn(scope) || (answersEnding && date.start === clause.dates[0]?.start))
    return MENTIONED_END;
  // Without punctuation: "no wait i am away then the 19th".
  const endsCorrection =
    date.after.tokens.length === 0 &&
    !PREPOSITION.matchBefore(before) &&
    [-2, -1, 0].some((offset) => CORRECTION.occursIn(getSiblingClause(clause, offset) ?? before));
  // "After the holidays, 16 August."
  const followsEvent = AFTER_PREPOSITION.occursIn(before) && !PREPOSITION.matchBefore(before);
  if (isBare || followsEvent || endsCorrection || OWN_ABILITY.occursIn(scope)) return STATED_START;
  if (
    date.kind === 'weekday' &&
    SUBJECT_PRONOUN.occursIn(scope) &&
    clause !== clause.utterance.clauses[0]
  )
    return null;
  return ABSENCE.occursIn(scope) || isSensitive(scope) ? MENTIONED_END : MENTIONED_START;
}

/** A date that the user names counts only when the candidate agrees to it. */
export function rateProposedDate(
  clause: Clause,
  date: ContextualDate,
  isOnTopic: boolean,
): StartRating | null {
  const isBare = clause.contentWords.length === 0 && clause.clockTimes.length === 0;
  if (
    isBare &&
    isReadBack(clause, 'start') &&
    !isNegated(clause) &&
    !ENDING.occursIn(clause.utterance.previous?.prompt.question ?? clause)
  )
    return STATED_START;
  const isProposal =
    isStartStatement(clause) ||
    (isOnTopic && (isBare || hasStartPreposition(date) || START_TOPIC.occursIn(clause)));
  // "They were thinking of 4 October."
  const isHint =
    date.kind === 'calendarDay' &&
    clause.contentWords.length <= 1 &&
    clause.clockTimes.length === 0 &&
    !ABSENCE.occursIn(clause) &&
    !DELIVERABLE.occursIn(clause.sentence);
  if (!(isProposal || isHint) || isNegated(date.scope) || hasEndPreposition(clause, date))
    return null;
  if (clause.sentence.clauses.some(isCondition) && !clause.isQuestion) return null;
  if (precedesOtherQuestion(clause) && !isAsked(clause, 'start')) return null;
  const stance = getStance(clause.utterance.next);
  if (!isProposal) return stance === 'approved' ? MENTIONED_START : null;
  return isAgreement(stance) ? STATED_START : null;
}

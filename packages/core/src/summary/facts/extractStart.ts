import { addDays, formatISO, parseISO } from 'date-fns';

import type { DateMention } from '../../language';
import type { Clause, Conversation } from '../conversation/Conversation';
import { refineDate } from '../conversation/refineDate';
import { getSiblingClause } from '../conversation/segments';
import { getStance, isAgreement, isNegated, precedesOtherQuestion } from '../conversation/stance';
import { isPastTense } from '../conversation/topics';
import { addValueContexts, type ValueContext } from '../conversation/valueContexts';
import {
  AFTER_PREPOSITION,
  AFTERWARDS,
  AVAILABLE_NOW_QUESTION,
  DAY_AFTER,
  END_PREPOSITION,
  ENDING,
  NOW,
  OTHER_START,
  PREPOSITION_ON,
  START_PREPOSITION,
  START_STATEMENT,
} from '../vocabulary/availability';
import { OWN_PROPOSAL, THIRD_PARTY } from '../vocabulary/modality';
import { CORRECTION, FAREWELL } from '../vocabulary/replies';
import { START_TOPIC } from '../vocabulary/topics';
import { selectClaim, type Strength, STRENGTH } from './claims';
import { isRecurringDay } from './extractSchedule';

export interface StartClaim {
  clause: Clause;
  date: DateMention;
  /** The candidate can start on `date`, or at an unnamed time after it. */
  relation: 'from' | 'after';
  strength: Strength;
}

type ContextualDate = DateMention & ValueContext;
type Rating = Pick<StartClaim, 'relation' | 'strength'>;

const STATED_START: Rating = { relation: 'from', strength: STRENGTH.stated };

function isAsked({ utterance }: Clause): boolean {
  return utterance.prompt.topics.includes('start');
}

function isStartStatement(clause: Clause): boolean {
  return START_STATEMENT.occursIn(clause) && !OTHER_START.occursIn(clause) && !isPastTense(clause);
}

function continuesClaim(clause: Clause, previous: StartClaim | undefined): boolean {
  if (!previous || clause.contentWords.length > 0) return false;
  const isRevisited = [-2, -1, 0].some((offset) => {
    const sibling = getSiblingClause(clause, offset);
    return (
      sibling &&
      (START_TOPIC.occursIn(sibling) ||
        sibling.dates.some(({ startDate }) => startDate === previous.date.startDate))
    );
  });
  if (previous.clause.utterance !== clause.utterance && !isRevisited) return false;
  const previousClause = getSiblingClause(clause, -1);
  return [clause, previousClause].some((segment) => segment && CORRECTION.occursIn(segment));
}

function rateOwnDate(clause: Clause, date: ContextualDate, previous?: StartClaim): Rating | null {
  const { before, scope } = date;
  const isStatement = isStartStatement(clause);
  const isBare = clause.contentWords.length === 0;
  const hasStartPreposition = START_PREPOSITION.matchBefore(before) !== null;
  if (clause.isQuestion && !isBare && !OWN_PROPOSAL.occursIn(clause)) return null;
  if (THIRD_PARTY.occursIn(scope)) return null;
  if (!isStatement && !isAsked(clause) && !continuesClaim(clause, previous)) return null;
  if (END_PREPOSITION.matchBefore(before)) {
    // "Not before 1 March" starts on that day; "I am away until 1 March" leaves the day open.
    if (isNegated(scope) && (isBare || isStatement))
      return { relation: 'from', strength: STRENGTH.implied };
    return { relation: 'after', strength: STRENGTH.mentioned };
  }
  if (isNegated(scope)) return null;
  if (AFTER_PREPOSITION.matchBefore(before))
    return { relation: 'after', strength: STRENGTH.implied };
  if (isStatement || hasStartPreposition || date.kind === 'immediate') return STATED_START;
  const isEnding = ENDING.occursIn(scope) || ENDING.occursIn(clause.utterance.prompt.question);
  if (isEnding) return { relation: 'after', strength: STRENGTH.mentioned };
  if (isBare) return STATED_START;
  return before.tokens.length <= 1 ||
    (!clause.utterance.isPunctuated &&
      date.after.tokens.length === 0 &&
      !PREPOSITION_ON.matchBefore(before)) ||
    date.kind === 'vague'
    ? { relation: 'from', strength: STRENGTH.mentioned }
    : null;
}

/** A date that the user names counts only when the candidate agrees to it. */
function rateProposedDate(clause: Clause, date: ContextualDate): Rating | null {
  const isBare = clause.contentWords.length === 0 && clause.clockTimes.length === 0;
  const hasStartPreposition = START_PREPOSITION.matchBefore(date.before) !== null;
  const isProposal =
    isStartStatement(clause) ||
    (isAsked(clause) && (isBare || hasStartPreposition || START_TOPIC.occursIn(clause)));
  if (!isProposal || isNegated(date.scope) || END_PREPOSITION.matchBefore(date.before)) return null;
  if (precedesOtherQuestion(clause) && !isAsked(clause)) return null;
  return isAgreement(getStance(clause.utterance.next)) ? STATED_START : null;
}

function createDayMention(kind: DateMention['kind'], day: string): DateMention {
  return { start: 0, end: 1, kind, startDate: day, dueDate: day };
}

/** Reads a start that is given without a date: "I am free now", "the day after". */
function readUndatedStart(clause: Clause, today: string, previous?: StartClaim): StartClaim | null {
  if (isNegated(clause)) return null;
  if (clause.side === 'user') {
    const isConfirmed =
      clause.isQuestion &&
      AVAILABLE_NOW_QUESTION.occursIn(clause) &&
      isAgreement(getStance(clause.utterance.next));
    return isConfirmed
      ? {
          clause,
          date: createDayMention('immediate', today),
          relation: 'from',
          strength: STRENGTH.mentioned,
        }
      : null;
  }
  const endDate = previous?.relation === 'after' ? previous.date.dueDate : null;
  const isNearby = previous && clause.utterance.index - previous.clause.utterance.index <= 2;
  if (endDate && isNearby && DAY_AFTER.occursIn(clause)) {
    const nextDay = formatISO(addDays(parseISO(endDate), 1), { representation: 'date' });
    return { clause, date: createDayMention('calendarDay', nextDay), ...STATED_START };
  }
  const meansToday =
    clause.dates.length === 0 &&
    NOW.occursIn(clause) &&
    !AFTERWARDS.occursIn(clause) &&
    (isStartStatement(clause) || (isAsked(clause) && clause.contentWords.length <= 1));
  if (!meansToday) return null;
  return {
    clause,
    date: createDayMention('immediate', today),
    relation: 'from',
    strength: STRENGTH.implied,
  };
}

function listStartDates(clause: Clause): ContextualDate[] {
  if (clause.dates.length === 0 || FAREWELL.occursIn(clause)) return [];
  const hasNamedDate = clause.dates.some(({ kind }) => kind !== 'immediate');
  return addValueContexts(clause, clause.dates).filter((date) => {
    // In "on 1 March I can start right away", the named date is the start.
    if (date.kind === 'immediate')
      return !hasNamedDate && !AFTERWARDS.occursIn(clause) && !DAY_AFTER.occursIn(clause);
    return date.kind !== 'past' && !isRecurringDay(clause, date);
  });
}

/** Returns when the candidate can start, or null when the call does not say. */
export function extractStart({ clauses, today }: Conversation): StartClaim | null {
  const claims: StartClaim[] = [];
  let discussedDate: DateMention | null = null;
  for (const clause of clauses) {
    const undatedClaim = readUndatedStart(clause, today, claims.at(-1));
    if (undatedClaim) claims.push(undatedClaim);
    for (const mention of listStartDates(clause)) {
      const previous = claims.at(-1);
      const date = refineDate(discussedDate, mention);
      if (isAsked(clause) || isStartStatement(clause)) discussedDate = date;
      const isEcho =
        clause.side === 'user' &&
        previous?.relation === 'from' &&
        (date.startDate ?? previous.date.startDate) === previous.date.startDate;
      const rating =
        clause.side === 'remote'
          ? rateOwnDate(clause, mention, previous)
          : rateProposedDate(clause, mention);
      if (rating && !isEcho) claims.push({ clause, date, ...rating });
    }
  }
  return selectClaim(claims);
}

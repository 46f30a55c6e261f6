import type { Clause } from '../conversation/Conversation';
import { createDayMention, getNextDay } from '../conversation/days';
import {
  getUtteranceDistance,
  listClosingClauses,
  listSiblingClauses,
  removeRanges,
} from '../conversation/segments';
import { getStance, isAgreement, isNegated } from '../conversation/stance';
import { describesCurrentJob, isAsked } from '../conversation/topics';
import {
  AFTERWARDS,
  AVAILABLE_NOW_QUESTION,
  DAY_AFTER,
  NOW,
  SAME_DAY_START,
} from '../vocabulary/availability';
import { STRENGTH } from './claims';
import {
  isStartStatement,
  MAX_CLAIM_DISTANCE,
  type StartClaim,
  STATED_START,
} from './rateStartDate';

function refersToPresent(clause: Clause): boolean {
  const hasOtherDate = clause.dates.some(({ kind }) => kind !== 'past');
  return !hasOtherDate && NOW.occursIn(clause) && !AFTERWARDS.occursIn(clause);
}

function isBareStartAnswer(clause: Clause): boolean {
  if (!isAsked(clause, 'start') || clause.contentWords.length > 1) return false;
  return !describesCurrentJob(removeRanges(clause, clause.dates));
}

function meansToday(clause: Clause): boolean {
  if (clause.side === 'user') {
    return (
      clause.isQuestion &&
      AVAILABLE_NOW_QUESTION.occursIn(clause) &&
      isAgreement(getStance(clause.utterance.next))
    );
  }
  return refersToPresent(clause) && (isStartStatement(clause) || isBareStartAnswer(clause));
}

/** Returns the day that "I can start then" refers to. */
function findAcceptedDay(clause: Clause): string | null {
  if (clause.side === 'user' || clause.dates.length > 0) return null;
  if (!SAME_DAY_START.occursIn(clause) || isNegated(clause)) return null;
  const earlier = [
    ...listClosingClauses(clause.utterance.previous),
    ...listSiblingClauses(clause, -2, -1),
  ];
  return earlier.flatMap(({ dates }) => dates).at(-1)?.startDate ?? null;
}

/** Reads a start that is given without a date: "I am free now", "the day after". */
export function readUndatedStart(
  clause: Clause,
  today: string,
  previous?: StartClaim,
): StartClaim | null {
  const acceptedDay = findAcceptedDay(clause);
  if (acceptedDay) {
    return {
      clause,
      date: createDayMention('calendarDay', acceptedDay),
      relation: 'from',
      strength: STRENGTH.implied,
    };
  }
  const isNearby = previous && getUtteranceDistance(previous.clause, clause) <= MAX_CLAIM_DISTANCE;
  const endDate = isNearby && previous.relation === 'after' ? previous.date.dueDate : null;
  if (endDate && DAY_AFTER.occursIn(clause) && !isNegated(clause)) {
    return { clause, date: createDayMention('calendarDay', getNextDay(endDate)), ...STATED_START };
  }
  if (!meansToday(clause) || isNegated(clause)) return null;
  return {
    clause,
    date: createDayMention('immediate', today),
    relation: 'from',
    strength: STRENGTH.mentioned,
  };
}

import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isMonday } from 'date-fns/isMonday';
import { parseISO } from 'date-fns/parseISO';

import { listContentWords, listSiblingClauses } from '../../conversation/segments';
import { isNegated } from '../../conversation/stance';
import { isAsked, isStartStatement } from '../../conversation/topics';
import {
  ABSENCE,
  CONCLUSION,
  END_PREPOSITION,
  ENDING,
  OWN_ABILITY,
  START_PREPOSITION,
} from '../../vocabulary/availability';
import { THIRD_PARTY } from '../../vocabulary/modality';
import { CORRECTION } from '../../vocabulary/replies';
import { isRecurringDay } from '../findPeriods';
import type { StartMention } from '../Mention';
import { listFlags, nameRange } from './Features';

const DAYS_AHEAD_LIMITS = [1, 2, 8, 15, 120];

function isInAgreement(mention: StartMention): boolean {
  return mention.isInAgreement;
}

function isRecurring({ clause, date }: StartMention): boolean {
  return isRecurringDay(clause, date);
}

function isFromOtherSource({ before }: StartMention): boolean {
  return THIRD_PARTY.occursIn(before);
}

function leavesDayOpen({ relation }: StartMention): boolean {
  return relation !== 'from';
}

/** "Not before 1 March." */
function isEarliestDay({ before }: StartMention): boolean {
  return END_PREPOSITION.matchBefore(before) !== null;
}

function isRuledOut({ scope }: StartMention): boolean {
  return isNegated(scope);
}

function hasStartPreposition({ before, scope }: StartMention): boolean {
  return START_PREPOSITION.matchBefore(before) !== null && !ABSENCE.occursIn(scope);
}

function statesStart({ clause }: StartMention): boolean {
  return isStartStatement(clause);
}

/** Returns true for "my contract ends on the 30th", and for the answer to "when does it end?". */
function isEnding({ clause, scope, start }: StartMention): boolean {
  if (ENDING.occursIn(scope)) return true;
  if (!ENDING.occursIn(clause.utterance.prompt.question) || CONCLUSION.matchAt(clause, 0)) {
    return false;
  }
  const followsOtherDate = listSiblingClauses(clause, -4, -1).some(({ dates }) => dates.length > 0);
  return !followsOtherDate && start === clause.dates[0]?.start;
}

function isBare({ before, after }: StartMention): boolean {
  return [before, after].every((words) => listContentWords(words).length === 0);
}

function isBareAnswer(mention: StartMention): boolean {
  return isAsked(mention.clause, 'start') && isBare(mention);
}

function isCorrection(mention: StartMention): boolean {
  const { clause, before } = mention;
  const leadIn = [...listSiblingClauses(clause, -4, -1), before];
  return isBare(mention) && leadIn.some((words) => CORRECTION.occursIn(words));
}

/** "My contract ends on the 12th, | so the 15th". */
function isConclusion(mention: StartMention): boolean {
  return CONCLUSION.matchAt(mention.before, 0) !== null && isBare(mention);
}

function statesAbility({ scope }: StartMention): boolean {
  return OWN_ABILITY.occursIn(scope);
}

function isAbsence({ scope }: StartMention): boolean {
  return ABSENCE.occursIn(scope);
}

/** The first test that a date passes names what the speaker does with it. */
const ROLE_TESTS = Object.entries({
  isInAgreement,
  isFromOtherSource,
  leavesDayOpen,
  isEarliestDay,
  isRuledOut,
  isRecurring,
  hasStartPreposition,
  statesStart,
  isEnding,
  isCorrection,
  isConclusion,
  isBareAnswer,
  isBare,
  statesAbility,
  isAbsence,
});

export function getStartRole(mention: StartMention): string {
  return ROLE_TESTS.find(([, test]) => test(mention))?.[0] ?? 'isMentioned';
}

export function listStartCues({ clause, value, date }: StartMention, today: string): string[] {
  const day = value === null ? null : parseISO(value);
  return [
    `kind ${date.kind}`,
    day
      ? `days ahead ${nameRange(differenceInCalendarDays(day, parseISO(today)), DAYS_AHEAD_LIMITS)}`
      : 'hasNoDay',
    ...listFlags({
      isMonday: day !== null && isMonday(day),
      isFirstOfMonth: day?.getDate() === 1,
      hasClockTime: clause.clockTimes.length > 0,
    }),
  ];
}

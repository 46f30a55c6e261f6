import { listContentWords, listSiblingClauses } from '../../conversation/segments';
import { isNegated } from '../../conversation/stance';
import { isAsked, isStartStatement } from '../../conversation/topics';
import {
  ABSENCE,
  CONCLUSION,
  END_PREPOSITION,
  ENDING,
  LAST_DAY,
  OWN_ABILITY,
  START_PREPOSITION,
} from '../../vocabulary/availability';
import { THIRD_PARTY } from '../../vocabulary/modality';
import { CORRECTION } from '../../vocabulary/replies';
import { isRecurringDay } from '../findPeriods';
import type { StartMention } from '../Mention';
import type { Role } from './Role';

/** How many earlier clauses of the utterance can affect the role of a date. */
const MAX_CLAUSE_DISTANCE = 4;

/** Returns true for "my contract ends on the 30th", and for the answer to "when does it end?". */
function isEnding({ clause, scope, start }: StartMention): boolean {
  if (ENDING.occursIn(scope)) return true;
  if (!ENDING.occursIn(clause.utterance.prompt.question) || CONCLUSION.matchAt(clause, 0)) {
    return false;
  }
  const followsOtherDate = listSiblingClauses(clause, -MAX_CLAUSE_DISTANCE, -1).some(
    ({ dates }) => dates.length > 0,
  );
  return !followsOtherDate && start === clause.dates[0]?.start;
}

function isBare({ before, after }: StartMention): boolean {
  return [before, after].every((words) => listContentWords(words).length === 0);
}

function followsCorrection({ clause, before }: StartMention): boolean {
  const leadIn = [...listSiblingClauses(clause, -MAX_CLAUSE_DISTANCE, -1), before];
  return leadIn.some((words) => CORRECTION.occursIn(words));
}

/** Returns the role of a date that only function words surround. */
function getBareRole(mention: StartMention): Role {
  if (followsCorrection(mention)) return 'correction';
  // "My contract ends on the 12th, so the 15th."
  if (CONCLUSION.matchAt(mention.before, 0)) return 'conclusion';
  return isAsked(mention.clause, 'start') ? 'bareAnswer' : 'bare';
}

export function getStartRole(mention: StartMention): Role {
  const { clause, before, scope } = mention;
  if (mention.isInAgreement) return 'deadline';
  if (THIRD_PARTY.occursIn(before)) return 'otherSource';
  if (mention.relation !== 'from') return 'undated';
  // "Not before 1 March."
  if (END_PREPOSITION.matchBefore(before)) return 'earliestDay';
  if (isNegated(scope)) return 'ruledOut';
  if (isRecurringDay(clause, mention.date)) return 'recurring';
  if (START_PREPOSITION.matchBefore(before) && !ABSENCE.occursIn(scope)) return 'startPhrase';
  if (isStartStatement(clause)) return 'startStatement';
  if (LAST_DAY.occursIn(scope)) return 'excluded';
  if (isEnding(mention)) return 'ending';
  if (isBare(mention)) return getBareRole(mention);
  if (OWN_ABILITY.occursIn(scope)) return 'ability';
  return ABSENCE.occursIn(scope) ? 'absence' : 'other';
}

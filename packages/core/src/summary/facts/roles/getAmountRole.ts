import {
  getSiblingClause,
  listClosingClauses,
  listContentWords,
  listSiblingClauses,
  removeRanges,
} from '../../conversation/segments';
import { isCondition } from '../../conversation/sentences';
import { getStance, isAgreement, isNegated } from '../../conversation/stance';
import { describesCurrentJob, isAsked, isPastTense } from '../../conversation/topics';
import {
  DESCRIPTION,
  DISMISSAL,
  OTHER_HOURS_SUBJECT,
  OTHER_MINUTES_SUBJECT,
  PER_WEEK,
  SAME_AMOUNT,
} from '../../vocabulary/amounts';
import { PREPOSITION } from '../../vocabulary/grammar';
import {
  CONCESSION,
  EXCEEDING,
  LOWER_LIMIT,
  OBLIGATION,
  REPORTED_QUESTION,
  THIRD_PARTY,
  UPPER_LIMIT,
  WISH,
} from '../../vocabulary/modality';
import { CORRECTION } from '../../vocabulary/replies';
import { LOCATION, TOLERANCE, TOLERANCE_QUESTION, TRAVEL_TOPIC } from '../../vocabulary/topics';
import type { Amount } from '../Mention';
import type { Role } from './Role';

const OTHER_SUBJECTS = { hours: OTHER_HOURS_SUBJECT, travel: OTHER_MINUTES_SUBJECT };
/** The reason for a correction puts at most this many clauses before the new value. */
const MAX_CORRECTION_DISTANCE = 5;

/** "No more than 30" and "over an hour is too far" state a limit; "not 40" rules a value out. */
function isRuledOut({ scope, before, clause }: Amount): boolean {
  if (EXCEEDING.occursIn(before) || LOWER_LIMIT.occursIn(before)) return false;
  if (isNegated(scope)) return true;
  const next = getSiblingClause(clause, 1);
  if (!next || !DISMISSAL.matchAt(next, 0)) return false;
  return !WISH.occursIn(scope) && !UPPER_LIMIT.occursIn(scope);
}

/** Returns true for an amount that is reported, imposed or somebody else's. */
function isFromOtherSource({ scope }: Amount): boolean {
  return [THIRD_PARTY, OBLIGATION, REPORTED_QUESTION].some((cue) => cue.occursIn(scope));
}

function isCorrection({ clause, before, after, scope }: Amount): boolean {
  const isBare = listContentWords(removeRanges(scope, TRAVEL_TOPIC.findAll(scope))).length === 0;
  const endsClause = after.tokens.length === 0 && !PREPOSITION.matchBefore(before);
  if (!(isBare || endsClause) || describesCurrentJob(scope)) return false;
  return [before, ...listSiblingClauses(clause, -MAX_CORRECTION_DISTANCE, -1)].some((words) =>
    CORRECTION.occursIn(words),
  );
}

/** Returns true for the hours on a payslip or the minutes of a break. */
function measuresOtherSubject({ topic, clause, scope, before, isPrompted }: Amount): boolean {
  if (topic === 'travel' && TRAVEL_TOPIC.occursIn(scope)) return false;
  const isAnswer = isAsked(clause, topic);
  const isWish = WISH.occursIn(before);
  if (!isAnswer && !isWish && OTHER_SUBJECTS[topic].occursIn(clause.utterance.prompt.question)) {
    return true;
  }
  const opensAnswer = isAnswer && listContentWords(before).length === 0;
  if (opensAnswer || (isPrompted && isWish) || PER_WEEK.occursIn(scope)) return false;
  return OTHER_SUBJECTS[topic].occursIn(scope);
}

/** Returns true for minutes that nothing ties to a journey. */
function isUnexplained({ topic, isPrompted, clause }: Amount): boolean {
  if (topic === 'hours' || isPrompted) return false;
  const { sentence, utterance } = clause;
  return !(
    [LOCATION, TRAVEL_TOPIC, TOLERANCE].some((cue) => cue.occursIn(sentence)) ||
    [LOCATION, TOLERANCE_QUESTION].some((cue) => cue.occursIn(utterance.prompt.question)) ||
    DESCRIPTION.occursIn(clause)
  );
}

function statesWish({ scope }: Amount): boolean {
  return WISH.occursIn(scope) && !isPastTense(scope) && !DESCRIPTION.occursIn(scope);
}

function isCurrentAmount(amount: Amount): boolean {
  const { scope, isPrompted, clause } = amount;
  if (statesWish(amount)) return false;
  return describesCurrentJob(scope) || (isPrompted && clause.utterance.prompt.isAboutCurrentJob);
}

/** Returns true for "at least 24" and for "if it is busy, 40". */
function isConcession({ topic, scope, clause }: Amount): boolean {
  if (topic !== 'hours') return false;
  const conditions = listSiblingClauses(clause, -1, -1).filter(isCondition);
  return (
    LOWER_LIMIT.occursIn(scope) ||
    [scope, ...conditions].some((words) => CONCESSION.occursIn(words))
  );
}

function statesLimit({ scope, before }: Amount): boolean {
  return UPPER_LIMIT.occursIn(scope) || (EXCEEDING.occursIn(before) && isNegated(scope));
}

/** Returns true when nothing but function words surrounds an answer: "well, about 32". */
function isBareAnswer({ scope, isPrompted }: Amount): boolean {
  return isPrompted && listContentWords(scope).length === 0 && !DESCRIPTION.occursIn(scope);
}

/** Returns true when the candidate goes on to want the same as a current or another's amount. */
function isKept(amount: Amount): boolean {
  if (!isCurrentAmount(amount) && !isFromOtherSource(amount)) return false;
  const { utterance } = amount.clause;
  const remark = [utterance, utterance.next, utterance.next?.next]
    .flatMap(listClosingClauses)
    .find((clause) => SAME_AMOUNT.occursIn(clause));
  if (!remark) return false;
  if (remark.side === 'user') return isAgreement(getStance(remark.utterance.next));
  return !isNegated(remark) && !remark.isQuestion;
}

export function getAmountRole(amount: Amount): Role {
  if (amount.source === 'guess') return 'guess';
  if (isRuledOut(amount)) return 'ruledOut';
  if (isKept(amount)) return 'kept';
  if (isFromOtherSource(amount)) return 'otherSource';
  if (isCorrection(amount)) return 'correction';
  if (measuresOtherSubject(amount)) return 'otherSubject';
  if (isUnexplained(amount)) return 'unexplained';
  if (isCurrentAmount(amount)) return 'current';
  if (isConcession(amount)) return 'concession';
  if (statesLimit(amount)) return 'limit';
  if (statesWish(amount)) return 'wish';
  if (isBareAnswer(amount)) return 'bareAnswer';
  return amount.isPrompted ? 'answer' : 'other';
}

import {
  getUtteranceDistance,
  listContentWords,
  listSiblingClauses,
  removeRanges,
} from '../conversation/segments';
import { isCondition } from '../conversation/sentences';
import { isNegated } from '../conversation/stance';
import { describesCurrentJob, isAsked, isPastTense } from '../conversation/topics';
import { DESCRIPTION, RANGE_END_LEAD_IN } from '../vocabulary/amounts';
import { SUBJECT_VERB, VERB_SUBJECT } from '../vocabulary/clauseCores';
import { PREPOSITION } from '../vocabulary/grammar';
import {
  CONCESSION,
  CURRENT_SITUATION,
  EXCEEDING,
  LOWER_LIMIT,
  OBLIGATION,
  OWN_PROPOSAL,
  REPORTED_QUESTION,
  THIRD_PARTY,
  UPPER_LIMIT,
  WISH,
} from '../vocabulary/modality';
import { CORRECTION, HESITATION } from '../vocabulary/replies';
import { TRAVEL_TOPIC } from '../vocabulary/topics';
import { CONTRAST_START } from '../vocabulary/valueScopes';
import type { Amount, AmountClaim } from './Amount';
import {
  isBareAmount,
  isKept,
  isRelevantAmount,
  isRuledOut,
  measuresOtherSubject,
} from './amountCues';
import { STRENGTH, type Strength } from './claims';
import { isStartStatement } from './rateStartDate';

/** A limit refines a claim made at most this many utterances ago. */
const MAX_REFINEMENT_DISTANCE = 2;
/** The reason for a correction puts at most this many clauses before the new value. */
const MAX_CORRECTION_DISTANCE = 5;
/** Unasked, a longer week is a complaint or an anecdote. */
const MAX_VOLUNTEERED_HOURS = 48;

function statesWish({ scope }: Amount): boolean {
  return WISH.occursIn(scope) && !isPastTense(scope);
}

function statesLimit({ scope, before }: Amount): boolean {
  return UPPER_LIMIT.occursIn(scope) || (EXCEEDING.occursIn(before) && isNegated(scope));
}

function isCorrection({ clause, before, after, scope }: Amount): boolean {
  const isBare = listContentWords(removeRanges(scope, TRAVEL_TOPIC.findAll(scope))).length === 0;
  const endsClause = after.tokens.length === 0 && !PREPOSITION.matchBefore(before);
  if (!(isBare || endsClause) || describesCurrentJob(scope)) return false;
  return [before, ...listSiblingClauses(clause, -MAX_CORRECTION_DISTANCE, -1)].some((words) =>
    CORRECTION.occursIn(words),
  );
}

/** "From 40 to 32" and "between 24 and 32" end on the value that counts. */
function endsRange(amount: Amount, previous: Amount): boolean {
  return (
    previous.clause === amount.clause &&
    RANGE_END_LEAD_IN.occursIn(amount.before) &&
    isBareAmount(amount)
  );
}

/** "I'd love forty, but childcare only allows 32." */
function qualifiesAnswer({ clause }: Amount, previous: Amount): boolean {
  return (
    previous.clause.sentence === clause.sentence &&
    isAsked(clause, 'hours') &&
    CONTRAST_START.matchAt(clause, 0) !== null
  );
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

/** Returns false for an amount that is denied, asked about, reported or somebody else's. */
function isAsserted(amount: Amount): boolean {
  const { clause, scope, topic } = amount;
  const otherSourceCues = [THIRD_PARTY, OBLIGATION, REPORTED_QUESTION];
  if (isRuledOut(amount) || otherSourceCues.some((cue) => cue.occursIn(scope))) return false;
  const isTentativeAnswer =
    isAsked(clause, topic) &&
    scope.tokens.length === amount.end - amount.start &&
    !clause.utterance.previous?.tokens.some(({ value }) => value === amount.value);
  return !clause.isQuestion || isTentativeAnswer || OWN_PROPOSAL.occursIn(clause);
}

function isCurrentAmount({ scope, isPrompted, clause }: Amount): boolean {
  return describesCurrentJob(scope) || (isPrompted && clause.utterance.prompt.isAboutCurrentJob);
}

/** Returns true when no subject or other content precedes the amount in its clause. */
function opensFragment({ before }: Amount): boolean {
  if (SUBJECT_VERB.occursIn(before) || VERB_SUBJECT.occursIn(before)) return false;
  return listContentWords(before).length === 0;
}

/** "Twenty hours, thirty, who knows." */
function isUndecided({ after, clause }: Amount): boolean {
  return [after, ...listSiblingClauses(clause, 1, 1)].some((words) => HESITATION.occursIn(words));
}

/** Returns true for "32 hours" offered without a question, and false for hours inside a story. */
function isVolunteeredAmount(amount: Amount): boolean {
  const { clause, before, topic, value, hasUnit } = amount;
  if (!hasUnit) return false;
  if (topic === 'travel' || isStartStatement(clause)) return true;
  if (value > MAX_VOLUNTEERED_HOURS || !opensFragment(amount) || isUndecided(amount)) return false;
  const opensUtterance = clause === clause.utterance.clauses[0] && before.tokens.length <= 2;
  const followsWish = listSiblingClauses(clause, -1, -1).some((earlier) => WISH.occursIn(earlier));
  return isBareAmount(amount) || opensUtterance || followsWish;
}

/** "The vacancy said 24, and that is just what I want." */
function isAdoptedAmount(amount: Amount): boolean {
  return (
    THIRD_PARTY.occursIn(amount.scope) && isAsked(amount.clause, amount.topic) && isKept(amount)
  );
}

/** "How long did the trip take?" can be about the way to the new job. */
function isTimedJourney({ topic, scope, clause }: Amount): boolean {
  const { question } = clause.utterance.prompt;
  return topic === 'travel' && !describesCurrentJob(scope) && !CURRENT_SITUATION.occursIn(question);
}

function rateCurrentAmount(amount: Amount): Strength | null {
  if (isKept(amount)) return STRENGTH.stated;
  return isTimedJourney(amount) ? STRENGTH.possible : null;
}

function rateUnclaimedAmount(amount: Amount): Strength | null {
  const isExcluded = measuresOtherSubject(amount) || isCurrentAmount(amount);
  return (amount.hasUnit || statesLimit(amount)) && !isExcluded ? STRENGTH.possible : null;
}

/** Rates an amount without a word of wish or limit by the question that it follows. */
function rateByPrompt(amount: Amount): Strength | null {
  const { clause, scope, topic, isPrompted } = amount;
  if (isPrompted && isBareAmount(amount) && !DESCRIPTION.occursIn(scope)) return STRENGTH.stated;
  const answersWishQuestion = isPrompted && WISH.occursIn(clause.utterance.prompt.question);
  const isOwnProposal = clause.isQuestion && isBareAmount(amount);
  if (isAsked(clause, topic) || answersWishQuestion || isOwnProposal) return STRENGTH.implied;
  return isVolunteeredAmount(amount) ? STRENGTH.mentioned : rateUnclaimedAmount(amount);
}

/** Rates an amount that the candidate names. `previous` is the latest claim on the same topic. */
export function rateOwnAmount(amount: Amount, previous: AmountClaim | undefined): Strength | null {
  if (isAdoptedAmount(amount)) return STRENGTH.implied;
  if (!isAsserted(amount)) return null;
  if (previous && isCorrection(amount)) return STRENGTH.stated;
  if (previous && endsRange(amount, previous.amount)) return previous.strength;

  const isWish = statesWish(amount);
  const isLimit = statesLimit(amount);
  const isRefinement =
    previous &&
    isLimit &&
    getUtteranceDistance(previous.amount.clause, amount.clause) <= MAX_REFINEMENT_DISTANCE;
  if (!isRefinement && !isRelevantAmount(amount)) return rateUnclaimedAmount(amount);
  if (isCurrentAmount(amount) && !isWish) return rateCurrentAmount(amount);
  if (isConcession(amount)) return amount.isPrompted || isWish ? STRENGTH.implied : null;
  if (isLimit || (isWish && !DESCRIPTION.occursIn(amount.scope))) return STRENGTH.stated;
  return previous && qualifiesAnswer(amount, previous.amount)
    ? STRENGTH.stated
    : rateByPrompt(amount);
}

import type { Clause, Utterance } from '../conversation/Conversation';
import { getSiblingClause, listContentWords, removeRanges } from '../conversation/segments';
import { isCondition } from '../conversation/sentences';
import { getStance, isAgreement, isNegated, precedesOtherQuestion } from '../conversation/stance';
import { describesCurrentJob, isAsked, isPastTense, isReadBack } from '../conversation/topics';
import {
  COMPARATIVE_CHOICE,
  DESCRIPTION,
  DISMISSAL,
  ONE_WAY,
  OTHER_HOURS_SUBJECT,
  OTHER_MINUTES_SUBJECT,
  PER_WEEK,
  RANGE_END_LEAD_IN,
  SAME_AMOUNT,
} from '../vocabulary/amounts';
import { PREPOSITION, SUBJECT_PRONOUN } from '../vocabulary/grammar';
import {
  CONCESSION,
  EXCEEDING,
  LOWER_LIMIT,
  OBLIGATION,
  OWN_PROPOSAL,
  PREFERENCE,
  THIRD_PARTY,
  UNCERTAINTY,
  UPPER_LIMIT,
  WISH,
} from '../vocabulary/modality';
import { CORRECTION, MERE_INTEREST, READ_BACK } from '../vocabulary/replies';
import { LOCATION, TOLERANCE, TOLERANCE_QUESTION, TRAVEL_TOPIC } from '../vocabulary/topics';
import { CONTRAST_START } from '../vocabulary/valueScopes';
import { selectClaim, type Strength, STRENGTH } from './claims';
import type { Amount, AmountTopic } from './findAmounts';
import { isStartStatement } from './rateStartDate';

export interface AmountClaim {
  amount: Amount;
  strength: Strength;
}

const OTHER_SUBJECTS = { hours: OTHER_HOURS_SUBJECT, travel: OTHER_MINUTES_SUBJECT };
/** "The same again" refers to an amount at most this many utterances back. */
const SAME_AMOUNT_DISTANCE = 2;

/** "No more than 30" and "over an hour is too far" state a limit; "not 40" rules a value out. */
function isRuledOut({ scope, before, clause }: Amount): boolean {
  if (EXCEEDING.occursIn(before) || LOWER_LIMIT.occursIn(before)) return false;
  const next = getSiblingClause(clause, 1);
  const isDismissed =
    next && DISMISSAL.matchAt(next, 0) && !WISH.occursIn(scope) && !UPPER_LIMIT.occursIn(scope);
  return isNegated(scope) || Boolean(isDismissed);
}

function isOnTopic({ topic, clause, scope, before, isPrompted }: Amount): boolean {
  const otherSubject = OTHER_SUBJECTS[topic];
  const isAnswer = isAsked(clause, topic);
  const opensAnswer = isAnswer && listContentWords(before).length === 0;
  if (
    otherSubject.occursIn(scope) &&
    !opensAnswer &&
    !(isPrompted && WISH.occursIn(before)) &&
    !PER_WEEK.occursIn(scope)
  )
    return false;
  if (isAnswer) return true;
  const { question } = clause.utterance.prompt;
  if (otherSubject.occursIn(question) && !WISH.occursIn(before)) return false;
  if (topic === 'hours' || isPrompted || TRAVEL_TOPIC.occursIn(clause.sentence)) return true;
  return (
    [question, clause.sentence].some((words) => LOCATION.occursIn(words)) ||
    (clause.side === 'remote' &&
      (TOLERANCE_QUESTION.occursIn(question) ||
        DESCRIPTION.occursIn(clause) ||
        TOLERANCE.occursIn(clause.sentence)))
  );
}

function isCorrection({ clause, before, after, scope }: Amount): boolean {
  const earlier = [-1, -2].flatMap((offset) => getSiblingClause(clause, offset) ?? []);
  const isBare = listContentWords(removeRanges(scope, TRAVEL_TOPIC.findAll(scope))).length === 0;
  const isFinal =
    after.tokens.length === 0 && !PREPOSITION.matchBefore(before) && !clause.utterance.isPunctuated;
  return (
    (isBare || isFinal) && [before, ...earlier].some((segment) => CORRECTION.occursIn(segment))
  );
}

/** Returns true when the candidate goes on to say that they want to keep a current amount. */
function isKept({ clause }: Amount): boolean {
  let utterance: Utterance | undefined = clause.utterance;
  for (let distance = 0; utterance && distance <= SAME_AMOUNT_DISTANCE; distance += 1) {
    const mention = utterance.clauses
      .slice(-4)
      .find((candidate) => SAME_AMOUNT.occursIn(candidate));
    if (mention?.side === 'remote') return !isNegated(mention) && !mention.isQuestion;
    if (mention) return isAgreement(getStance(utterance.next));
    utterance = utterance.next;
  }
  return false;
}

function followsConcession(clause: Clause): boolean {
  const previous = getSiblingClause(clause, -1);
  return previous !== undefined && isCondition(previous) && CONCESSION.occursIn(previous);
}

function rateOwnAmount(amount: Amount, previous: AmountClaim | undefined): Strength | null {
  const { clause, scope, topic } = amount;
  const followsClaim =
    previous !== undefined && clause.utterance.index - previous.amount.clause.utterance.index <= 2;
  if (isRuledOut(amount) || THIRD_PARTY.occursIn(scope) || OBLIGATION.occursIn(scope)) return null;
  if (previous && isCorrection(amount) && !describesCurrentJob(scope)) return STRENGTH.stated;
  // "From 40 to 32" and "between 24 and 32" end on the value that counts.
  if (
    previous?.amount.clause === clause &&
    RANGE_END_LEAD_IN.occursIn(amount.before) &&
    listContentWords(scope).length === 0
  )
    return previous.strength;
  const isWish = WISH.occursIn(scope) && !isPastTense(scope);
  const isLimit =
    UPPER_LIMIT.occursIn(scope) || (EXCEEDING.occursIn(amount.before) && isNegated(scope));
  if (!isOnTopic(amount) && !(followsClaim && isLimit)) return null;
  if (clause.isQuestion && !OWN_PROPOSAL.occursIn(clause)) return null;
  const isCurrent =
    describesCurrentJob(scope) || (amount.isPrompted && clause.utterance.prompt.isAboutCurrentJob);
  if (isCurrent && !isWish) return isKept(amount) ? STRENGTH.stated : null;
  const isConcession =
    topic === 'hours' &&
    (LOWER_LIMIT.occursIn(scope) || CONCESSION.occursIn(scope) || followsConcession(clause));
  if (isConcession) return amount.isPrompted || isWish ? STRENGTH.implied : null;
  // "I'd love forty, but childcare only allows 32."
  const isReservation =
    previous?.amount.clause.sentence === clause.sentence &&
    CONTRAST_START.matchAt(clause, 0) &&
    isAsked(clause, 'hours');
  if (isLimit || isReservation || (isWish && !DESCRIPTION.occursIn(scope))) return STRENGTH.stated;
  const isBare = listContentWords(scope).length === 0;
  if (amount.isPrompted && isBare && !DESCRIPTION.occursIn(scope)) return STRENGTH.stated;
  if (
    isAsked(clause, topic) ||
    (amount.isPrompted && WISH.occursIn(clause.utterance.prompt.question))
  )
    return STRENGTH.implied;
  const opensUtterance =
    clause === clause.utterance.clauses[0] &&
    amount.before.tokens.length <= 2 &&
    listContentWords(amount.before).length === 0 &&
    !SUBJECT_PRONOUN.occursIn(amount.before);
  return amount.hasUnit &&
    (isBare || opensUtterance || topic === 'travel' || isStartStatement(clause))
    ? STRENGTH.mentioned
    : null;
}

/** Returns the option that a reply such as "the bigger one" picks. */
function findChosenOption(options: Amount[], reply: Utterance): Amount | undefined {
  const ascending = [...options].sort((left, right) => left.value - right.value);
  if (COMPARATIVE_CHOICE.larger.occursIn(reply)) return ascending.at(-1);
  if (COMPARATIVE_CHOICE.smaller.occursIn(reply)) return ascending[0];
  if (COMPARATIVE_CHOICE.first.occursIn(reply)) return options[0];
  if (COMPARATIVE_CHOICE.last.occursIn(reply)) return options.at(-1);
  // "The one in Soest" picks the option that was described with that word.
  const words = reply.clauses
    .slice(0, 2)
    .filter((clause) => !isNegated(clause))
    .flatMap(({ contentWords }) => contentWords);
  const named = options.filter(({ after }) =>
    listContentWords(after).some((word) => words.includes(word)),
  );
  return named.length === 1 ? named[0] : undefined;
}

/** An amount that the user names counts only when the candidate takes it over. */
function rateProposedAmount(amount: Amount, neighbors: Amount[]): Strength | null {
  const { clause, scope } = amount;
  const { utterance } = clause;
  if (isReadBack(clause, amount.topic) && !isRuledOut(amount) && !DESCRIPTION.occursIn(scope))
    return STRENGTH.stated;
  if (
    !utterance.next ||
    (UNCERTAINTY.occursIn(clause) && !clause.isQuestion) ||
    !isOnTopic(amount) ||
    isRuledOut(amount)
  )
    return null;
  if (describesCurrentJob(scope) && !WISH.occursIn(scope))
    return isKept(amount) ? STRENGTH.stated : null;
  const options = neighbors.filter((option) => option.clause.utterance === utterance);
  const chosen = options.length > 1 ? findChosenOption(options, utterance.next) : undefined;
  if (chosen) return chosen === amount ? STRENGTH.stated : null;
  const hasCounterproposal = neighbors.some(
    (other) =>
      other.clause.utterance === utterance.next &&
      other.value !== amount.value &&
      !isRuledOut(other) &&
      !describesCurrentJob(other.scope),
  );
  if (hasCounterproposal) return null;
  const stance = getStance(utterance.next);
  const lastClause = utterance.clauses.at(-1);
  if (precedesOtherQuestion(clause) && !isAsked(clause, amount.topic)) return null;
  const isQuestion =
    lastClause?.isQuestion ||
    READ_BACK.occursIn(clause) ||
    (amount.start === 0 && clause.contentWords.length === 0) ||
    !utterance.isPunctuated ||
    WISH.occursIn(scope);
  if (!lastClause?.isQuestion && MERE_INTEREST.matchAt(utterance.next, 0)) return null;
  if (stance !== 'approved' && !(stance === 'affirmed' && isQuestion)) return null;
  if (amount.topic === 'travel' && DESCRIPTION.occursIn(scope) && !lastClause?.isQuestion)
    return STRENGTH.mentioned;
  return lastClause?.isQuestion ? STRENGTH.stated : STRENGTH.implied;
}

/** Of two travel times that both stand, the longer is the maximum. */
function lowersAcceptedTravelTime(amount: Amount, previous: AmountClaim | undefined): boolean {
  if (amount.topic !== 'travel' || !previous || previous.strength === STRENGTH.mentioned)
    return false;
  if (amount.value >= previous.amount.value) return false;
  if (amount.clause.side === 'user')
    return !UPPER_LIMIT.occursIn(amount.scope) && !ONE_WAY.occursIn(amount.scope);
  const isAlternative =
    amount.clause.utterance === previous.amount.clause.utterance &&
    listContentWords(amount.scope).length > 0 &&
    !UPPER_LIMIT.occursIn(amount.scope);
  return (
    (isAlternative || PREFERENCE.occursIn(amount.scope)) &&
    !CORRECTION.occursIn(amount.clause.sentence)
  );
}

/** Returns the candidate's weekly hours or travel time, or null when the call gives none. */
export function extractAmount(allAmounts: Amount[], topic: AmountTopic): AmountClaim | null {
  const amounts = allAmounts.filter((amount) => amount.topic === topic);
  const claims: AmountClaim[] = [];
  amounts.forEach((amount, index) => {
    const previous = claims.at(-1);
    const isEcho = amount.clause.side === 'user' && amount.value === previous?.amount.value;
    if (isEcho || lowersAcceptedTravelTime(amount, previous)) return;
    const strength =
      amount.clause.side === 'remote'
        ? rateOwnAmount(amount, previous)
        : rateProposedAmount(amount, amounts.slice(Math.max(0, index - 1), index + 2));
    // A first number without a unit or a question must not outweigh a later answer.
    const isInferred = !previous && !amount.hasUnit && !isAsked(amount.clause, topic);
    if (strength) claims.push({ amount, strength: isInferred ? STRENGTH.implied : strength });
  });
  return selectClaim(claims);
}

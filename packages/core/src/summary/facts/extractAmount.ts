import { isAsked } from '../conversation/topics';
import { ONE_WAY, RANGE_END_LEAD_IN } from '../vocabulary/amounts';
import { PREFERENCE, UPPER_LIMIT, WISH } from '../vocabulary/modality';
import { CORRECTION } from '../vocabulary/replies';
import { type Amount, type AmountClaim, type AmountTopic, isTypicalValue } from './Amount';
import { isBareAmount } from './amountCues';
import { selectClaim, STRENGTH, type Strength } from './claims';
import { rateOwnAmount } from './rateOwnAmount';
import { rateProposedAmount } from './rateProposedAmount';

/** Of two travel times that both stand, the longer is the maximum. */
function isWithinAcceptedTravelTime(amount: Amount, previous: AmountClaim): boolean {
  const { topic, value, clause, scope } = amount;
  const isBelowFirmClaim = previous.strength > STRENGTH.mentioned && value < previous.amount.value;
  if (topic !== 'travel' || !isBelowFirmClaim) return false;
  const isLimit = UPPER_LIMIT.occursIn(scope);
  if (clause.side === 'user') return !isLimit && !ONE_WAY.occursIn(scope);
  // "45 minutes by train, or 20 by bike."
  const isAlternative =
    clause.utterance === previous.amount.clause.utterance && !isBareAmount(amount) && !isLimit;
  return (isAlternative || PREFERENCE.occursIn(scope)) && !CORRECTION.occursIn(clause.sentence);
}

/** The evidence stays with the candidate's own words when the user repeats their value. */
function isEchoedAmount({ clause, value }: Amount, previous: AmountClaim): boolean {
  return clause.side === 'user' && value === previous.amount.value;
}

/** A first number without a unit or a question must not outweigh a later answer. */
function getMaxStrength({ hasUnit, clause, topic, scope, before }: Amount): Strength {
  if (hasUnit || isAsked(clause, topic)) return STRENGTH.stated;
  const isWish = [scope, clause.utterance.prompt.question].some((words) => WISH.occursIn(words));
  return isWish || RANGE_END_LEAD_IN.occursIn(before) ? STRENGTH.implied : STRENGTH.possible;
}

/** `neighbors` holds the amount with those on the same topic directly before and after it. */
function rateAmount(
  amount: Amount,
  neighbors: Amount[],
  previous: AmountClaim | undefined,
): Strength | null {
  if (previous && isEchoedAmount(amount, previous)) return null;
  if (previous && isWithinAcceptedTravelTime(amount, previous)) return null;
  const strength =
    amount.clause.side === 'remote'
      ? rateOwnAmount(amount, previous)
      : rateProposedAmount(amount, neighbors);
  const maxStrength = previous ? STRENGTH.stated : getMaxStrength(amount);
  return strength && strength > maxStrength ? maxStrength : strength;
}

/** Returns the candidate's weekly hours or travel time, or null when the call gives none. */
export function extractAmount(allAmounts: Amount[], topic: AmountTopic): AmountClaim | null {
  const amounts = allAmounts.filter((amount) => amount.topic === topic);
  const claims: AmountClaim[] = [];
  const possibleClaims: AmountClaim[] = [];
  amounts.forEach((amount, index) => {
    const strength = rateAmount(
      amount,
      amounts.slice(Math.max(0, index - 1), index + 2),
      claims.at(-1),
    );
    if (!strength) return;
    if (strength > STRENGTH.possible) claims.push({ amount, strength });
    else if (isTypicalValue(topic, amount.value)) possibleClaims.push({ amount, strength });
  });
  // Nothing decides between two possible values, and null is better than a guess.
  const isAmbiguous = new Set(possibleClaims.map(({ amount }) => amount.value)).size > 1;
  return selectClaim(isAmbiguous ? claims : [...possibleClaims, ...claims]);
}

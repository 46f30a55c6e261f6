import { isAsked } from '../conversation/topics';
import { ONE_WAY } from '../vocabulary/amounts';
import { PREFERENCE, UPPER_LIMIT } from '../vocabulary/modality';
import { CORRECTION } from '../vocabulary/replies';
import type { Amount, AmountClaim, AmountTopic } from './Amount';
import { isBareAmount } from './amountCues';
import { selectClaim, STRENGTH } from './claims';
import { rateOwnAmount } from './rateOwnAmount';
import { rateProposedAmount } from './rateProposedAmount';

/** Of two travel times that both stand, the longer is the maximum. */
function isWithinAcceptedTravelTime(amount: Amount, previous: AmountClaim): boolean {
  const { topic, value, clause, scope } = amount;
  if (
    topic !== 'travel' ||
    previous.strength === STRENGTH.mentioned ||
    value >= previous.amount.value
  )
    return false;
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

/** Returns the candidate's weekly hours or travel time, or null when the call gives none. */
export function extractAmount(allAmounts: Amount[], topic: AmountTopic): AmountClaim | null {
  const amounts = allAmounts.filter((amount) => amount.topic === topic);
  const claims: AmountClaim[] = [];
  amounts.forEach((amount, index) => {
    const previous = claims.at(-1);
    if (
      previous &&
      (isEchoedAmount(amount, previous) || isWithinAcceptedTravelTime(amount, previous))
    )
      return;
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

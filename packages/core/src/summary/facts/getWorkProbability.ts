import type { Conversation } from '../conversation/Conversation';
import { CUSTOMER_SERVICE, EMPLOYMENT, SCREENING } from '../vocabulary/jobs';
import { createSubjectOptions } from './features/createSubjectOptions';
import { predictOptions } from './model/predictOptions';
import { getSum } from './model/scoring';

/** A call this short has too few words for the model, so its vocabulary decides. */
const MAX_BRIEF_UTTERANCE_COUNT = 4;

/** Returns a low value for a call with a shop or a neighbour, whose hours and dates are no facts. */
export function getWorkProbability(conversation: Conversation): number {
  const { clauses, utterances, isAiCall } = conversation;
  if (isAiCall || clauses.some((clause) => SCREENING[clause.side].occursIn(clause))) return 1;
  const isCustomerCall =
    utterances.length <= MAX_BRIEF_UTTERANCE_COUNT &&
    clauses.some((clause) => CUSTOMER_SERVICE.occursIn(clause)) &&
    !clauses.some((clause) => EMPLOYMENT.occursIn(clause));
  return isCustomerCall ? 0 : getSum(predictOptions(createSubjectOptions(conversation)));
}

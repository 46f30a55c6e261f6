import type { Conversation } from '../conversation/Conversation';
import { CUSTOMER_SERVICE, EMPLOYMENT, SCREENING, START_QUESTION } from '../vocabulary/jobs';
import { createSubjectOptions, isBriefCall } from './features/createSubjectOptions';
import { predictOptions } from './model/predictOptions';
import { getSum } from './model/scoring';

function isScreening(
  { clauses, utterances, isAiCall }: Conversation,
  isKnownCandidate: boolean,
): boolean {
  if (isAiCall && utterances.some(({ prompt }) => prompt.topics.length > 0)) return true;
  return clauses.some(
    (clause) =>
      SCREENING[clause.side].occursIn(clause) ||
      (isKnownCandidate && clause.side === 'user' && START_QUESTION.occursIn(clause)),
  );
}

/** In a longer call, these words can be an aside. */
function isBriefCustomerCall(conversation: Conversation): boolean {
  const { clauses } = conversation;
  return (
    isBriefCall(conversation) &&
    clauses.some((clause) => CUSTOMER_SERVICE.occursIn(clause)) &&
    !clauses.some((clause) => EMPLOYMENT.occursIn(clause))
  );
}

/** Returns a low value for a call with a shop or a neighbour, whose hours and dates are no facts. */
export function getWorkProbability(conversation: Conversation, isKnownCandidate: boolean): number {
  if (isScreening(conversation, isKnownCandidate)) return 1;
  if (isBriefCustomerCall(conversation)) return 0;
  return getSum(predictOptions(createSubjectOptions(conversation, isKnownCandidate)));
}

import type { Clause, Conversation } from '../conversation/Conversation';
import {
  CUSTOMER_SERVICE,
  EMPLOYMENT,
  HOURS_OFFER,
  RECORDED_MESSAGE,
  SCREENING,
  START_QUESTION,
} from '../vocabulary/jobs';
import { createSubjectOptions, isBriefCall } from './features/createSubjectOptions';
import { predictOptions } from './model/predictOptions';
import { getSum } from './model/scoring';

/** An offer of fewer hours can be about a hobby or a favour. */
const MIN_JOB_HOURS = 16;
/** In a longer call, a person has answered after the phone menu. */
const MAX_RECORDED_UTTERANCE_COUNT = 6;

/** Returns true for words that are about work when the remote party is a saved candidate. */
function isCandidateScreening(clause: Clause): boolean {
  if (clause.side === 'user') return START_QUESTION.occursIn(clause);
  const offer = HOURS_OFFER.findFirst(clause);
  // An offer ends in a number and its unit.
  const offeredHours = offer && clause.tokens[offer.end - 2]?.value;
  return (offeredHours ?? 0) >= MIN_JOB_HOURS;
}

function isScreening({ clauses }: Conversation, isSavedCandidate: boolean): boolean {
  return clauses.some(
    (clause) =>
      SCREENING[clause.side].occursIn(clause) || (isSavedCandidate && isCandidateScreening(clause)),
  );
}

/** The digital colleague can put its questions to a phone menu before it notices. */
function isRecordedMessage({ utterances }: Conversation): boolean {
  return (
    utterances.length <= MAX_RECORDED_UTTERANCE_COUNT &&
    utterances.some(
      (utterance) => utterance.side === 'remote' && RECORDED_MESSAGE.occursIn(utterance),
    )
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
export function getWorkProbability(conversation: Conversation, isSavedCandidate: boolean): number {
  if (isRecordedMessage(conversation)) return 0;
  if (isScreening(conversation, isSavedCandidate)) return 1;
  if (isBriefCustomerCall(conversation)) return 0;
  return getSum(predictOptions(createSubjectOptions(conversation, isSavedCandidate)));
}

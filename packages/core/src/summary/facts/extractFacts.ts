import type { CandidateFacts, Summary, TranscriptSpan } from '../../documents';
import type { Agreement } from '../agreements/Agreement';
import { trackAgreements } from '../agreements/trackAgreements';
import type { CallInput, Conversation } from '../conversation/Conversation';
import { parseConversation } from '../conversation/parseConversation';
import { getSentenceSpan } from '../conversation/segments';
import { CUSTOMER_SERVICE, EMPLOYMENT, VACANCY } from '../vocabulary/jobs';
import type { AmountClaim } from './Amount';
import { STRENGTH } from './claims';
import { describeAvailability } from './describeAvailability';
import { extractAmount } from './extractAmount';
import { extractStart } from './extractStart';
import { findAmounts } from './findAmounts';
import { isStartStatement, type StartClaim } from './rateStartDate';

export type ConfirmedFacts = CandidateFacts & { evidence: Summary['evidence'] };

interface Claims {
  hours: AmountClaim | null;
  travel: AmountClaim | null;
  start: StartClaim | null;
}

const NO_CLAIMS: Claims = { hours: null, travel: null, start: null };
const MAX_AMOUNT_TOKEN_COUNT = 5;

/** Returns false for a call to a shop or a ferry company, whose dates and minutes are no facts. */
function isAboutWork({ clauses }: Conversation): boolean {
  return (
    clauses.some((clause) => EMPLOYMENT.occursIn(clause)) ||
    !clauses.some((clause) => CUSTOMER_SERVICE.occursIn(clause))
  );
}

/** A turn such as "32 hours a week." answers a question that the recognizer may have missed. */
function isWholeTurn(claim: AmountClaim | null): boolean {
  return claim !== null && claim.amount.clause.utterance.tokens.length <= MAX_AMOUNT_TOKEN_COUNT;
}

/** Returns false when the call holds nothing but a passing mention of hours, minutes or a day. */
function isAboutPlacement(conversation: Conversation, { hours, travel, start }: Claims): boolean {
  if (hours?.strength !== STRENGTH.stated && !isAboutWork(conversation)) return false;
  if (start && start.strength > STRENGTH.possible) return true;
  const strengths = [hours, travel].map((claim) => claim?.strength ?? STRENGTH.possible);
  if (strengths.some((strength) => strength > STRENGTH.mentioned)) return true;
  const mentionCount = strengths.filter((strength) => strength === STRENGTH.mentioned).length;
  if (mentionCount !== 1) return mentionCount > 1;
  if (isWholeTurn(hours ?? travel)) return true;
  return conversation.utterances.some(
    (utterance) => utterance.side === 'user' && VACANCY.occursIn(utterance),
  );
}

function getAmountSpan({ amount }: AmountClaim): TranscriptSpan {
  return getSentenceSpan(amount.clause, amount.start);
}

export function extractFacts(conversation: Conversation, agreements: Agreement[]): ConfirmedFacts {
  // The date of a task or an appointment, agreed or not, says nothing about availability.
  const agreementClauses = new Set(
    agreements
      .filter(({ acts, isAgreed }) => isAgreed || acts[0]?.kind !== 'mention')
      .flatMap(({ clauses }) => clauses),
  );
  const clauses = conversation.clauses.filter(
    (clause) =>
      !agreementClauses.has(clause) || (clause.side === 'remote' && isStartStatement(clause)),
  );
  const amounts = findAmounts(conversation.utterances);
  const claims = {
    hours: extractAmount(amounts, 'hours'),
    travel: extractAmount(amounts, 'travel'),
    start: extractStart(clauses, conversation.today),
  };
  const { hours, travel, start } = isAboutPlacement(conversation, claims) ? claims : NO_CLAIMS;
  const availability = describeAvailability(clauses, start, conversation.today);
  return {
    availability: availability?.text ?? null,
    availableFrom: availability?.startDate ?? null,
    hoursPerWeek: hours?.amount.value ?? null,
    travelTimeMin: travel?.amount.value ?? null,
    // Firestore refuses undefined, so a field without evidence has no key.
    evidence: {
      ...(availability && { availability: availability.evidence }),
      ...(hours && { hoursPerWeek: getAmountSpan(hours) }),
      ...(travel && { travelTimeMin: getAmountSpan(travel) }),
    },
  };
}

/** Returns what the remote party, a candidate, says about their start, hours and travel time. */
export function extractCandidateFacts(input: CallInput): ConfirmedFacts {
  const conversation = parseConversation(input);
  return extractFacts(conversation, trackAgreements(conversation));
}

/** Returns `extracted`, with each non-null field of `confirmed` and its evidence in place. */
export function overrideFacts(
  extracted: ConfirmedFacts,
  confirmed: ConfirmedFacts,
): ConfirmedFacts {
  const { availability, availableFrom } = confirmed.availability === null ? extracted : confirmed;
  return {
    availability,
    availableFrom,
    hoursPerWeek: confirmed.hoursPerWeek ?? extracted.hoursPerWeek,
    travelTimeMin: confirmed.travelTimeMin ?? extracted.travelTimeMin,
    evidence: { ...extracted.evidence, ...confirmed.evidence },
  };
}

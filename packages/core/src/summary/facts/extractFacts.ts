import type { CandidateFacts, Summary } from '../../documents';
import type { Agreement } from '../agreements/Agreement';
import { trackAgreements } from '../agreements/trackAgreements';
import type { CallInput, Conversation } from '../conversation/Conversation';
import { parseConversation } from '../conversation/parseConversation';
import { getSentenceSpan } from '../conversation/segments';
import { STRENGTH } from './claims';
import { describeAvailability } from './describeAvailability';
import { extractAmount } from './extractAmount';
import { extractStart } from './extractStart';
import { findAmounts } from './findAmounts';
import { isStartStatement } from './rateStartDate';

export type ConfirmedFacts = CandidateFacts & { evidence: Summary['evidence'] };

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
  const amountClaims = [extractAmount(amounts, 'hours'), extractAmount(amounts, 'travel')];
  const start = extractStart(clauses, conversation.today);
  const isScreening = [start, ...amountClaims].some(
    (claim) => claim && claim.strength > STRENGTH.possible,
  );
  const [hours, travel] = isScreening ? amountClaims.map((claim) => claim?.amount) : [];
  const availability = describeAvailability(
    clauses,
    isScreening ? start : null,
    conversation.today,
  );
  return {
    availability: availability?.text ?? null,
    availableFrom: availability?.startDate ?? null,
    hoursPerWeek: hours?.value ?? null,
    travelTimeMin: travel?.value ?? null,
    // Firestore refuses undefined, so a field without evidence has no key.
    evidence: {
      ...(availability && { availability: availability.evidence }),
      ...(hours && { hoursPerWeek: getSentenceSpan(hours.clause, hours.start) }),
      ...(travel && { travelTimeMin: getSentenceSpan(travel.clause, travel.start) }),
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

import type { CandidateFacts, Summary, TranscriptSpan } from '../../documents';
import type { Agreement } from '../agreements/Agreement';
import { trackAgreements } from '../agreements/trackAgreements';
import type { CallInput, Conversation } from '../conversation/Conversation';
import { parseConversation } from '../conversation/parseConversation';
import { getSentenceSpan } from '../conversation/segments';
import { describeAvailability } from './describeAvailability';
import { describeMentions } from './features/describeMentions';
import { describeSubject } from './features/describeSubject';
import { findMentions } from './findMentions';
import type { Mention } from './Mention';
import { predictOptions } from './model/predictOptions';
import { getSum } from './model/scoring';
import { MIN_PROBABILITY, selectMention } from './model/selectMention';

export type ConfirmedFacts = CandidateFacts & { evidence: Summary['evidence'] };

export const EMPTY_FACTS: ConfirmedFacts = {
  availability: null,
  availableFrom: null,
  hoursPerWeek: null,
  travelTimeMin: null,
  evidence: {},
};

/** Returns a low value for a call with a shop or a neighbour, whose hours and dates are no facts. */
function getWorkProbability(conversation: Conversation): number {
  return getSum(predictOptions(describeSubject(conversation)));
}

function getMentionSpan({ clause, start }: Mention): TranscriptSpan {
  return getSentenceSpan(clause, start);
}

export function extractFacts(conversation: Conversation, agreements: Agreement[]): ConfirmedFacts {
  const workProbability = getWorkProbability(conversation);
  if (workProbability < MIN_PROBABILITY) return EMPTY_FACTS;
  const findFact = <Item extends Mention>(mentions: Item[]): Item | null => {
    const options = describeMentions(mentions, conversation);
    const probabilities = predictOptions(options);
    return selectMention(
      options.map(({ mention }, index) => ({
        mention,
        probability: workProbability * (probabilities[index] ?? 0),
      })),
    );
  };

  const mentions = findMentions(conversation, agreements);
  const hours = findFact(mentions.hours);
  const travel = findFact(mentions.travel);
  const start = findFact(mentions.start);
  const availability = describeAvailability(
    mentions.availabilityClauses,
    start,
    conversation.today,
  );
  return {
    availability: availability?.text ?? null,
    availableFrom: start?.value ?? null,
    hoursPerWeek: hours?.value ?? null,
    travelTimeMin: travel?.value ?? null,
    // Firestore refuses undefined, so a field without evidence has no key.
    evidence: {
      ...(availability && { availability: availability.evidence }),
      ...(hours && { hoursPerWeek: getMentionSpan(hours) }),
      ...(travel && { travelTimeMin: getMentionSpan(travel) }),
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

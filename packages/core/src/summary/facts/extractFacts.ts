import type { CandidateFacts, Summary, TranscriptSpan } from '../../documents';
import type { Agreement } from '../agreements/Agreement';
import { trackAgreements } from '../agreements/trackAgreements';
import type { CallInput, Conversation } from '../conversation/Conversation';
import { parseConversation } from '../conversation/parseConversation';
import { getSentenceSpan } from '../conversation/segments';
import { isNegated } from '../conversation/stance';
import { isAsked, isStartStatement } from '../conversation/topics';
import { describeAvailability } from './describeAvailability';
import { createMentionOptions, type MentionOption } from './features/createMentionOptions';
import { findMentions } from './findMentions';
import type { Mention, StartMention } from './Mention';
import { predictOptions } from './model/predictOptions';
import { selectMention } from './model/selectMention';

export type ConfirmedFacts = CandidateFacts & { evidence: Summary['evidence'] };

export const EMPTY_FACTS: ConfirmedFacts = {
  availability: null,
  availableFrom: null,
  hoursPerWeek: null,
  travelTimeMin: null,
  evidence: {},
};

/** Below this probability of being about work, a call gives no working days either. */
const MIN_WORK_PROBABILITY = 0.75;

function selectFact<Item extends Mention>(
  options: MentionOption<Item>[],
  workProbability: number,
): Item | null {
  // The mentions are scored as if the call were about work, so both probabilities count.
  const probabilities = predictOptions(options).map((probability) => probability * workProbability);
  return selectMention(
    options.map((option, index) => ({ ...option, probability: probabilities[index] ?? 0 })),
  );
}

/** "My contract ends on the 30th" answers "when can you start?", although it gives no start date. */
function isUndatedAnswer({ value, clause, relation, scope }: StartMention): boolean {
  if (value !== null || clause.side === 'user' || clause.isQuestion) return false;
  const isAsserted = relation === 'notBefore' || !isNegated(scope);
  return isAsserted && (isAsked(clause, 'start') || isStartStatement(clause));
}

function getMentionSpan({ clause, start }: Mention): TranscriptSpan {
  return getSentenceSpan(clause, start);
}

export function extractFacts(
  conversation: Conversation,
  agreements: Agreement[],
  workProbability: number,
): ConfirmedFacts {
  if (workProbability < MIN_WORK_PROBABILITY) return EMPTY_FACTS;
  const mentions = findMentions(conversation, agreements);
  const hours = selectFact(createMentionOptions(mentions.hours, conversation), workProbability);
  const travel = selectFact(createMentionOptions(mentions.travel, conversation), workProbability);
  const startOptions = createMentionOptions(mentions.start, conversation);
  const start =
    selectFact(startOptions, workProbability) ??
    startOptions.map(({ mention }) => mention).findLast(isUndatedAnswer) ??
    null;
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

/** Returns a candidate's start, hours and travel time from an exchange that is known to be about work. */
export function extractCandidateFacts(input: CallInput): ConfirmedFacts {
  const conversation = parseConversation(input);
  const workProbability = 1;
  return extractFacts(conversation, trackAgreements(conversation), workProbability);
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

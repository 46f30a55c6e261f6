// The last resort for a reply without a known phrase: its intent follows from what it is about.

import { hasCombination } from './combinations';
import { classifyConsent, isConcession } from './consent';
import { maskNeutralMentions } from './findIntent';
import { hasCue, hasOnlyCues, markNames, type ParsedReply } from './ParsedReply';
import { asksQuestion, isPossibleQuestion } from './questions';
import type { ReplyIntent } from './ReplyIntent';

const INFERABLE_INTENTS = ['requestHuman', 'requestRepeat'] as const;

function findCombinedIntent(reply: ParsedReply): ReplyIntent | null {
  const rest = markNames(maskNeutralMentions(reply));
  return INFERABLE_INTENTS.find((intent) => hasCombination(rest, intent)) ?? null;
}

/** Returns true for a comment on the machine, but not for a mere "Oh, a robot". */
function commentsOnMachine(reply: ParsedReply): boolean {
  return (
    hasCue(maskNeutralMentions(reply), 'machine') && !hasOnlyCues(reply, 'machine', 'courtesy')
  );
}

/** Infers the intent of a reply to a task question that holds no answer. */
export function inferTaskIntent(reply: ParsedReply): ReplyIntent | null {
  // "I would rather wait until someone replaces me" is an answer, although it holds no value.
  const intent = hasCue(reply, 'thisQuestion') ? findCombinedIntent(reply) : null;
  if (intent !== null) return intent;
  if (hasCue(reply, 'requestRepeatHint')) return 'requestRepeat';
  if (hasCue(reply, 'interruption') && hasCue(reply, 'apology', 'laterTime')) return 'callLater';
  return commentsOnMachine(reply) && !asksQuestion(reply) ? 'declineAi' : null;
}

/** Infers why a statement that neither agrees nor asks anything withholds consent. */
function inferReason(reply: ParsedReply): ReplyIntent | null {
  if (hasCue(maskNeutralMentions(reply), 'displeasure')) return 'declineAi';
  if (hasCue(reply, 'firmAffirmation', 'willingness')) return null;
  if (commentsOnMachine(reply)) return 'declineAi';
  if (hasCue(reply, 'otherIdentity')) return 'wrongPerson';
  const isOccupied =
    hasCue(reply, 'whereabouts') && !hasCue(reply, 'negation', 'objection', 'hold');
  return isOccupied ? 'callLater' : null;
}

/** Infers the intent of a reply to the request for consent, unless it consents. */
export function inferConsentIntent(reply: ParsedReply): ReplyIntent | null {
  if (isConcession(reply)) return null;
  if (hasCue(markNames(reply), 'namedHumanHint')) return 'requestHuman';
  if (classifyConsent(reply) === 'consent') return null;
  if (hasCombination(markNames(reply), 'wrongPerson')) return 'wrongPerson';
  const intent = findCombinedIntent(reply);
  if (intent !== null) return intent;
  const isBadTime = hasCue(reply, 'postponement', 'laterTime', 'activity', 'interruption');
  if (isBadTime && !hasCue(reply, 'jobTerm', 'purposeQuestion')) return 'callLater';
  if (hasCue(reply, 'requestRepeatHint')) return 'requestRepeat';
  if (asksQuestion(reply) || hasCue(reply, 'doubt')) return null;
  const rest = maskNeutralMentions(reply);
  if (hasCue(rest, 'human') && !hasCue(rest, 'machine')) return 'requestHuman';
  if (hasCue(reply, 'departure')) return 'declineAi';
  if (isPossibleQuestion(reply) && !hasCue(reply, 'displeasure', 'whereabouts')) {
    return 'askQuestion';
  }
  // A reply that partly agrees is unclear, so the request is repeated.
  return hasCue(reply, 'permission', 'acceptance') ? null : inferReason(reply);
}

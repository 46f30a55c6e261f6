// The last resort for a reply without a known phrase: its intent follows from what it is about.

import { classifyConsent, isConcession } from './agreement';
import { maskNeutralMentions } from './findIntent';
import { hasCue, hasOnlyCues, markNames, type ParsedReply } from './ParsedReply';
import { asksQuestion } from './questions';
import type { ReplyIntent } from './ReplyIntent';

function prefersHuman(reply: ParsedReply): boolean {
  const rest = maskNeutralMentions(reply);
  return (
    hasCue(rest, 'human') && hasCue(rest, 'preference') && !hasCue(rest, 'procedure', 'jobTerm')
  );
}

/** Returns true for a comment on the machine, but not for a mere "Oh, a robot". */
function commentsOnMachine(reply: ParsedReply): boolean {
  return (
    hasCue(maskNeutralMentions(reply), 'machine') && !hasOnlyCues(reply, 'machine', 'courtesy')
  );
}

/** Infers the intent of a reply to a task question that holds no answer. */
export function inferTaskIntent(reply: ParsedReply): ReplyIntent | null {
  if (prefersHuman(reply)) return 'requestHuman';
  if (hasCue(reply, 'requestRepeatHint')) return 'requestRepeat';
  if (hasCue(reply, 'interruption') && hasCue(reply, 'apology', 'laterTime')) return 'callLater';
  return commentsOnMachine(reply) && !asksQuestion(reply) ? 'declineAi' : null;
}

/** Infers the intent of a reply to the request for consent, unless it consents. */
export function inferConsentIntent(reply: ParsedReply): ReplyIntent | null {
  if (isConcession(reply)) return null;
  if (hasCue(markNames(reply), 'namedHumanHint')) return 'requestHuman';
  if (classifyConsent(reply) === 'consent') return null;
  if (prefersHuman(reply)) return 'requestHuman';
  if (
    hasCue(reply, 'postponement', 'laterTime', 'activity', 'interruption') &&
    !hasCue(reply, 'jobTerm')
  )
    return 'callLater';
  if (hasCue(reply, 'requestRepeatHint')) return 'requestRepeat';
  if (asksQuestion(reply) || hasCue(reply, 'doubt')) return null;
  const rest = maskNeutralMentions(reply);
  if (hasCue(rest, 'human') && !hasCue(rest, 'machine')) return 'requestHuman';
  // A reply that partly agrees is unclear, so the request is repeated.
  if (hasCue(reply, 'permission', 'acceptance')) return null;
  if (hasCue(rest, 'displeasure')) return 'declineAi';
  if (hasCue(reply, 'firmAffirmation', 'willingness')) return null;
  if (commentsOnMachine(reply)) return 'declineAi';
  if (hasCue(reply, 'otherIdentity')) return 'wrongPerson';
  return hasCue(reply, 'whereabouts') && !hasCue(reply, 'negation', 'objection', 'hold')
    ? 'callLater'
    : null;
}

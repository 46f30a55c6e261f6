import { hasCue, hasOnlyCues, hasValue, maskCues, type ParsedReply } from './ParsedReply';
import type { ReplyIntent } from './ReplyIntent';

/** Returns true for a negation other than the "no" of "no problem" or "Yeah, no, that's fine". */
function isNegative(reply: ParsedReply): boolean {
  return hasCue(maskCues(reply, 'acceptance', 'agreeingNo'), 'negation');
}

/**
 * Consent is proven, never assumed: it takes explicit permission, or an affirmation with nothing
 * but courtesy around it, and in both cases no negation and no reservation.
 */
export function classifyConsent(reply: ParsedReply): ReplyIntent {
  if (hasCue(reply, 'doubt')) return 'unknown';
  const grantsPermission = hasCue(reply, 'permission', 'acceptance');
  if (isNegative(reply))
    return hasCue(reply, 'affirmation') && grantsPermission ? 'unknown' : 'declineAi';
  if (hasCue(maskCues(reply, 'acceptance'), 'reservation')) return 'unknown';
  const isBareAffirmation =
    hasCue(reply, 'affirmation') && hasOnlyCues(reply, 'affirmation', 'courtesy');
  return grantsPermission || isBareAffirmation ? 'consent' : 'unknown';
}

export function classifyIdentity(reply: ParsedReply, mentionsContact: boolean): ReplyIntent {
  if (isNegative(reply)) return hasCue(reply, 'affirmation', 'doubt') ? 'unknown' : 'wrongPerson';
  const isConfirmed = mentionsContact || hasCue(reply, 'affirmation', 'identityConfirmation');
  return isConfirmed ? 'confirm' : 'unknown';
}

export function classifyReadBack(reply: ParsedReply): ReplyIntent {
  const rest = maskCues(reply, 'nothingToChange');
  if (isNegative(rest) || hasCue(rest, 'correction') || hasValue(rest)) return 'correct';
  const isConfirmed = hasCue(
    reply,
    'affirmation',
    'readBackConfirmation',
    'permission',
    'nothingToChange',
  );
  return isConfirmed ? 'confirm' : 'unknown';
}

import {
  countUnmaskedWords,
  endsWithQuestionMark,
  hasCue,
  hasOnlyCues,
  maskCues,
  type ParsedReply,
} from './ParsedReply';
import type { ReplyIntent } from './ReplyIntent';
import { joinParts, sliceFromLastCue, splitClauses, splitStatements } from './splitReply';
import type { Cue } from './vocabulary';

const MAX_UNKNOWN_WORD_COUNT = 3;

/** A reply that raises one of these without accepting it is not consent, whatever else it says. */
const RESERVATION_CUES: Cue[] = [
  'reservation',
  'displeasure',
  'postponement',
  'human',
  'personalData',
  'withdrawal',
  'complaint',
];
const RESISTANCE_CUES: Cue[] = [
  ...RESERVATION_CUES,
  'denial',
  'objection',
  'refusalHint',
  'callLaterHint',
  'wrongPersonHint',
];
/** A yes before one of these subjects may only open a complaint or an excuse. */
const EXCUSE_CUES: Cue[] = [
  'objection',
  'contact',
  'recording',
  'activity',
  'interruption',
  'unavailability',
  'otherIdentity',
];

/** Returns true for a negation other than the "no" of "no problem" or "Yeah, no, that's fine". */
export function isNegative(reply: ParsedReply): boolean {
  // "No, you are not disturbing me. Go ahead."
  const deniesOnlyObjections =
    hasCue(reply, 'acceptance') &&
    hasCue(reply, 'invitation') &&
    hasOnlyCues(reply, 'leadingNo', 'acceptance', 'permission', 'courtesy');
  return !deniesOnlyObjections && hasCue(maskCues(reply, 'acceptance', 'agreeingNo'), 'negation');
}

function grantsPermission(reply: ParsedReply): boolean {
  return hasCue(reply, 'permission', 'acceptance');
}

/** Returns true for "I don't mind the AI, the recording is another matter". */
function acceptsOnlyInPart(reply: ParsedReply): boolean {
  const clauses = splitStatements(reply).flatMap(splitClauses);
  const permissionIndex = clauses.findIndex(grantsPermission);
  return clauses.some((clause, index) => {
    const followsPermission = permissionIndex !== -1 && index > permissionIndex;
    const raisesSubject =
      (hasCue(clause, 'recording') && !endsWithQuestionMark(clause)) ||
      (followsPermission && hasCue(clause, 'machine') && !hasCue(reply, 'invitation'));
    return raisesSubject && !hasCue(clause, 'permission', 'acceptance', 'willingness', 'inclusion');
  });
}

/** Returns true for a known reservation, and for any "but" that is followed by unknown wording. */
function hasReservation(reply: ParsedReply): boolean {
  const rest = maskCues(reply, 'acceptance', 'permission', 'digitalColleague');
  if (hasCue(rest, ...RESERVATION_CUES) || hasCue(reply, 'departure')) return true;
  if (!hasCue(maskCues(reply, 'acceptance'), 'contrast')) return false;
  const tail = sliceFromLastCue(reply, 'contrast');
  return !grantsPermission(tail) && !hasOnlyCues(tail, 'contrast', 'affirmation', 'courtesy');
}

/** "That's fine" can open a polite refusal, so without a yes it must be nearly the whole reply. */
function isPermissionMeant(reply: ParsedReply): boolean {
  if (!grantsPermission(reply)) return false;
  if (hasCue(reply, 'invitation', 'willingness')) return true;
  const rest = maskCues(reply, 'permission', 'acceptance');
  return (
    hasCue(rest, 'affirmation') ||
    countUnmaskedWords(maskCues(rest, 'courtesy', 'recording')) <= MAX_UNKNOWN_WORD_COUNT
  );
}

/** Returns true for a plain yes, alone or before a neutral remark: "Sure, I am on the train anyway". */
function isAffirmationMeant(reply: ParsedReply): boolean {
  if (!hasCue(reply, 'affirmation') || endsWithQuestionMark(reply)) return false;
  if (hasCue(reply, 'willingness', 'agreeingNo') || hasOnlyCues(reply, 'affirmation', 'courtesy')) {
    return true;
  }
  if (hasCue(reply, ...EXCUSE_CUES)) return false;
  return hasCue(reply, 'affirmedRemark') || hasFirmAffirmationClause(reply);
}

function hasFirmAffirmationClause(reply: ParsedReply): boolean {
  const clauses = splitClauses(reply);
  const yesIndex = clauses.findIndex(
    (clause) => hasCue(clause, 'firmAffirmation') && hasOnlyCues(clause, 'affirmation', 'courtesy'),
  );
  const remark = clauses
    .slice(yesIndex + 1)
    .find((clause) => !hasOnlyCues(clause, 'affirmation', 'courtesy'));
  return yesIndex !== -1 && (remark === undefined || hasCue(remark, 'remarkStart'));
}

function onlyAgrees(part: ParsedReply): boolean {
  return (
    hasCue(part, 'permission', 'affirmation') &&
    hasOnlyCues(part, 'contrast', 'permission', 'affirmation', 'courtesy')
  );
}

/** Returns true for "I'd rather talk to a person, but go ahead". */
export function isConcession(reply: ParsedReply): boolean {
  const tail = sliceFromLastCue(reply, 'contrast');
  // "But okay" is too weak to override a request for someone else.
  const isGranted = hasCue(tail, 'permission') || !hasCue(reply, 'preference');
  return hasCue(reply, 'reluctance') && onlyAgrees(tail) && isGranted;
}

/**
 * Returns true for a remark that refuses nothing, followed by an invitation: "I have never been
 * rung by a robot. Fire away." A negation in such a remark is not about the request.
 */
export function endsWithInvitation(reply: ParsedReply): boolean {
  const parts = splitStatements(reply).flatMap(splitClauses);
  const closingIndex =
    parts.map((part) => onlyAgrees(part) || hasOnlyCues(part, 'courtesy')).lastIndexOf(false) + 1;
  if (!hasCue(joinParts(reply, parts.slice(closingIndex)), 'invitation')) return false;
  const remark = maskCues(joinParts(reply, parts.slice(0, closingIndex)), 'acceptance');
  return !hasCue(remark, ...RESISTANCE_CUES) && !hasCue(reply, 'departure');
}

/** Returns true when a negative reply also agrees, so that it is neither consent nor a refusal. */
function isMixed(reply: ParsedReply): boolean {
  if (grantsPermission(reply)) return hasCue(reply, 'affirmation') || !hasCue(reply, 'denial');
  return hasCue(reply, 'firmAffirmation') && !hasCue(reply, 'denial');
}

/**
 * Consent is proven, never assumed: it takes explicit permission, or an affirmation whose other
 * words are known to be harmless, and in both cases no negation and no reservation.
 */
export function classifyConsent(reply: ParsedReply): ReplyIntent {
  if (isConcession(reply) || endsWithInvitation(reply)) return 'consent';
  if (hasCue(maskCues(reply, 'acceptance'), 'doubt')) return 'unknown';
  if (isNegative(reply)) return isMixed(reply) ? 'unknown' : 'declineAi';
  if (hasReservation(reply) || acceptsOnlyInPart(reply)) return 'unknown';
  return isPermissionMeant(reply) || isAffirmationMeant(reply) ? 'consent' : 'unknown';
}

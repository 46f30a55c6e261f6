import { hasCombination } from './combinations';
import { hasCue, maskCues, type ParsedReply } from './ParsedReply';
import { removeInquiries } from './questions';
import { splitStatements } from './splitReply';

/** Masks the negations that refuse nothing: "no problem", "I can't hear you", "not a good time". */
function maskHarmlessNegations(reply: ParsedReply): ParsedReply {
  return maskCues(
    reply,
    'acceptance',
    'permission',
    'askIdentity',
    'requestRepeat',
    'callLater',
    'callLaterHint',
  );
}

function hasObjection(reply: ParsedReply): boolean {
  return hasCue(reply, 'negation', 'objection', 'displeasure', 'refusal', 'refusalHint');
}

/** Returns true when one statement both mentions `subject` and objects. */
export function hasDirectObjection(reply: ParsedReply, subject: 'recording' | 'machine'): boolean {
  return splitStatements(maskHarmlessNegations(reply)).some(
    (statement) => hasCue(statement, subject) && hasObjection(statement),
  );
}

/** Also true when the objection is a statement of its own: "Recorded? No way." */
export function hasAnyObjection(reply: ParsedReply, subject: 'recording' | 'machine'): boolean {
  const isSubjectInDoubt = splitStatements(reply).some(
    (statement) => hasCue(statement, subject) && !hasCue(statement, 'acceptance', 'permission'),
  );
  return isSubjectInDoubt && hasObjection(maskHarmlessNegations(removeInquiries(reply)));
}

export function refusesRecording(reply: ParsedReply): boolean {
  // "Is this a recording?" and "talking to a recording" are about the voice, and Dutch "opnemen"
  // also means to make contact and to pick up the phone.
  const rest = maskCues(reply, 'askIdentity', 'machine', 'optOut', 'voicemailHint');
  if (hasDirectObjection(rest, 'recording')) return true;
  return hasAnyObjection(rest, 'recording') && !hasDirectObjection(reply, 'machine');
}

export function optsOut(fullReply: ParsedReply): boolean {
  const reply = maskCues(fullReply, 'callingHours');
  return (
    hasCue(reply, 'optOut') ||
    hasCombination(maskHarmlessNegations(maskCues(reply, 'refusal', 'wrongPerson')), 'optOut')
  );
}

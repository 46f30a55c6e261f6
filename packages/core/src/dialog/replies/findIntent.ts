import { hasCombination } from './combinations';
import { classifyConsent, endsWithInvitation, isConcession } from './consent';
import { hasAnyObjection, hasDirectObjection, optsOut, refusesRecording } from './objections';
import {
  hasCue,
  hasOnlyCues,
  hasValue,
  markNames,
  maskCues,
  type ParsedReply,
} from './ParsedReply';
import {
  asksAboutNature,
  endsWithEchoQuestion,
  maskCallerQuestions,
  removeInquiries,
} from './questions';
import type { ReplyIntent } from './ReplyIntent';

/** Masks the phrases that mention a person or a machine without asking for one or refusing one. */
export function maskNeutralMentions(reply: ParsedReply): ParsedReply {
  return maskCallerQuestions(
    maskCues(reply, 'acceptance', 'askIdentity', 'requestRepeat', 'digitalColleague'),
  );
}

function requestsHuman(fullReply: ParsedReply): boolean {
  const reply = maskNeutralMentions(fullReply);
  return (
    hasCue(reply, 'requestHuman') ||
    hasCue(removeInquiries(reply), 'realPerson') ||
    hasCue(markNames(reply), 'namedHuman')
  );
}

function requestsLaterCall(reply: ParsedReply): boolean {
  if (hasCue(reply, 'callLater', 'callingHours')) return true;
  if (hasCue(reply, 'interruption') && hasCue(reply, 'resumption')) return true;
  return hasCombination(reply, 'callLater');
}

function isMailboxGreeting(reply: ParsedReply): boolean {
  if (hasCue(reply, 'voicemailHint')) return true;
  return hasCue(maskCues(reply, 'callLater'), 'selfIntroduction') && hasCue(reply, 'absence');
}

/** Finds the intents whose wording is unmistakable after any prompt. The order is the priority. */
export function findExplicitIntent(reply: ParsedReply): ReplyIntent | null {
  if (hasCue(reply, 'screening')) return 'screening';
  if (hasCue(reply, 'voicemail')) return 'voicemail';
  if (optsOut(reply)) return 'optOut';
  if (refusesRecording(reply)) return 'refuseRecording';
  if (hasCue(reply, 'handOver')) return 'handOver';
  if (hasCue(reply, 'wrongPerson') || hasCue(markNames(reply), 'deniedName')) return 'wrongPerson';
  if (isConcession(reply)) return null;
  if (requestsHuman(reply)) return 'requestHuman';
  if (hasDirectObjection(removeInquiries(reply), 'machine') && !endsWithInvitation(reply)) {
    return hasCue(maskNeutralMentions(reply), 'humanInstead') ? 'requestHuman' : 'declineAi';
  }
  if (requestsLaterCall(reply)) return isMailboxGreeting(reply) ? 'voicemail' : 'callLater';
  return hasCue(reply, 'refusal') ? 'declineAi' : null;
}

/** Finds the intents that loose wording implies in a reply that holds no answer. */
export function findImpliedIntent(fullReply: ParsedReply): ReplyIntent | null {
  if (isConcession(fullReply)) return null;
  const reply = maskNeutralMentions(fullReply);
  if (isMailboxGreeting(fullReply)) return 'voicemail';
  if (hasCue(reply, 'optOutHint')) return 'optOut';
  if (hasCue(reply, 'wrongPersonHint') || hasCue(markNames(fullReply), 'otherName')) {
    return 'wrongPerson';
  }
  if (hasCue(reply, 'requestHumanHint')) return 'requestHuman';
  if (hasCue(reply, 'requestByName') && !hasCue(reply, 'machine', 'negation')) {
    return 'requestHuman';
  }
  if (hasCue(reply, 'callLaterHint')) return 'callLater';
  if (hasCue(maskCues(reply, 'invitation'), 'refusalHint')) return 'declineAi';
  return hasAnyObjection(fullReply, 'machine') && !endsWithInvitation(fullReply)
    ? 'declineAi'
    : null;
}

/** Finds the intents that pause the script and then let it continue. */
export function findDigression(reply: ParsedReply): ReplyIntent | null {
  if (hasCue(maskCues(reply, 'acceptance'), 'askIdentity')) return 'askIdentity';
  if (hasCue(reply, 'requestRepeat') || endsWithEchoQuestion(reply)) return 'requestRepeat';
  if (asksAboutNature(reply) && classifyConsent(reply) !== 'consent') return 'askIdentity';
  const asksToHold =
    hasCue(reply, 'hold') && !hasCue(reply, 'permission') && !hasValue(maskCues(reply, 'hold'));
  return asksToHold && hasOnlyCues(reply, 'hold', 'courtesy', 'affirmation') ? 'hold' : null;
}

import type { Language } from '../../documents';
import { tokenize } from '../../language';
import { classifyConsent, classifyIdentity, classifyReadBack } from './agreement';
import { hasAnyObjection, hasDirectObjection, refusesRecording } from './objections';
import {
  hasCue,
  hasOnlyCues,
  hasValue,
  maskCues,
  type ParsedReply,
  parseReply,
} from './ParsedReply';
import { asksQuestion } from './questions';
import type { PromptType, ReplyIntent } from './ReplyIntent';

const OPENING_PROMPT_TYPES: PromptType[] = ['greeting', 'identity', 'consent'];
const OTHER_LANGUAGE: Record<Language, Language> = { en: 'nl', nl: 'en' };
const NAME_PARTICLES = [
  'de',
  'den',
  'der',
  'van',
  'het',
  'ten',
  'ter',
  'the',
  'of',
  'this',
  'dit',
  'el',
  'al',
];

interface ReplyInput {
  text: string;
  language: Language;
  promptType: PromptType;
  /** Lets "This is Mila" confirm the identity question. */
  contactName?: string;
}

function requestsHuman(reply: ParsedReply): boolean {
  return hasCue(maskCues(reply, 'askIdentity', 'digitalColleague'), 'requestHuman');
}

/** Finds the intents whose wording is unmistakable after any prompt. The order is the priority. */
function findExplicitIntent(reply: ParsedReply): ReplyIntent | null {
  if (hasCue(reply, 'screening')) return 'screening';
  if (hasCue(reply, 'voicemail')) return 'voicemail';
  if (hasCue(maskCues(reply, 'callingHours'), 'optOut')) return 'optOut';
  if (refusesRecording(reply)) return 'refuseRecording';
  if (hasCue(reply, 'handOver')) return 'handOver';
  if (hasCue(reply, 'wrongPerson')) return 'wrongPerson';
  if (requestsHuman(reply)) return 'requestHuman';
  if (hasDirectObjection(reply, 'machine')) return 'declineAi';
  if (hasCue(reply, 'callLater', 'callingHours'))
    return hasCue(reply, 'voicemailHint') ? 'voicemail' : 'callLater';
  return hasCue(reply, 'refusal') ? 'declineAi' : null;
}

/** Finds the intents that loose wording implies in a reply that holds no answer. */
function findImpliedIntent(fullReply: ParsedReply): ReplyIntent | null {
  const reply = maskCues(
    fullReply,
    'acceptance',
    'askIdentity',
    'requestRepeat',
    'digitalColleague',
  );
  if (hasCue(reply, 'voicemailHint')) return 'voicemail';
  if (hasCue(reply, 'optOutHint')) return 'optOut';
  if (hasCue(reply, 'wrongPersonHint')) return 'wrongPerson';
  if (hasCue(reply, 'requestHumanHint')) return 'requestHuman';
  if (hasCue(reply, 'requestByName') && !hasCue(reply, 'machine', 'negation'))
    return 'requestHuman';
  if (hasCue(reply, 'callLaterHint')) return 'callLater';
  if (hasCue(reply, 'activity') && classifyConsent(fullReply) !== 'consent') return 'callLater';
  if (hasCue(maskCues(reply, 'permission'), 'refusalHint')) return 'declineAi';
  return hasAnyObjection(reply, 'machine') ? 'declineAi' : null;
}

/** Finds the intents that pause the script and then let it continue. */
function findDigression(reply: ParsedReply): ReplyIntent | null {
  if (hasCue(reply, 'askIdentity')) return 'askIdentity';
  if (hasCue(reply, 'requestRepeat')) return 'requestRepeat';
  if (hasCue(reply, 'hold') && hasOnlyCues(reply, 'hold', 'courtesy', 'affirmation')) return 'hold';
  return asksQuestion(reply) ? 'askQuestion' : null;
}

function holdsAnswer(reply: ParsedReply, promptType: PromptType): boolean {
  if (OPENING_PROMPT_TYPES.includes(promptType)) return false;
  if (promptType === 'readBack' && classifyReadBack(reply) === 'confirm') return true;
  return promptType === 'open' || hasValue(reply) || hasCue(reply, 'answerTerm');
}

function mentionsName({ language, tokens }: ParsedReply, name: string): boolean {
  return tokenize(name, language)
    .filter(({ word }) => word.length > 1 && !NAME_PARTICLES.includes(word))
    .some((nameToken) => tokens.some(({ word }) => word === nameToken.word));
}

function classifyResponse(
  reply: ParsedReply,
  { promptType, contactName = '' }: ReplyInput,
): ReplyIntent {
  switch (promptType) {
    case 'greeting':
      return hasCue(reply, 'negation') && hasOnlyCues(reply, 'negation', 'courtesy')
        ? 'declineAi'
        : 'unknown';
    case 'identity':
      return classifyIdentity(reply, mentionsName(reply, contactName));
    case 'consent':
      return classifyConsent(reply);
    case 'readBack':
      return classifyReadBack(reply);
    default:
      return 'answer';
  }
}

/** Returns what the called party means by `text`, said after a prompt of type `promptType`. */
export function classifyReply(input: ReplyInput): ReplyIntent {
  const { text, language, promptType } = input;
  const reply = parseReply(text, language);
  // The tokenizer drops fillers, so a text without tokens is empty or a hesitation: "Um…"
  if (reply.tokens.length === 0) return /[a-z]/i.test(text) ? 'hold' : 'unknown';
  return (
    findExplicitIntent(reply) ??
    // A mailbox greeting or a refusal need not be in the language that the contact is listed with.
    findExplicitIntent(parseReply(text, OTHER_LANGUAGE[language])) ??
    (holdsAnswer(reply, promptType) ? null : findImpliedIntent(reply)) ??
    findDigression(reply) ??
    classifyResponse(reply, input)
  );
}

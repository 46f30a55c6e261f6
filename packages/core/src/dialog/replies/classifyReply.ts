import type { Language } from '../../documents';
import { classifyIdentity, classifyReadBack } from './confirmation';
import { classifyConsent } from './consent';
import { findDigression, findExplicitIntent, findImpliedIntent } from './findIntent';
import { inferConsentIntent, inferTaskIntent } from './inferIntent';
import {
  hasCue,
  hasOnlyCues,
  hasValue,
  maskCues,
  type ParsedReply,
  parseReply,
} from './ParsedReply';
import { asksQuestion, removeInquiries } from './questions';
import type { PromptType, ReplyIntent } from './ReplyIntent';
import type { Cue } from './vocabulary';

const OPENING_PROMPT_TYPES: PromptType[] = ['greeting', 'identity', 'consent'];
const OTHER_LANGUAGE: Record<Language, Language> = { en: 'nl', nl: 'en' };

interface ReplyInput {
  text: string;
  language: Language;
  promptType: PromptType;
  /** Lets "This is Mila" confirm the identity question. */
  contactName?: string;
}

/** Parses `text` without the cues that have another sense in an answer. */
function parsePromptReply({ text, promptType }: ReplyInput, language: Language): ParsedReply {
  const reply = parseReply(text, language);
  if (!holdsAnswer(reply, promptType)) return reply;
  const unrelatedCues: Cue[] = [];
  if (!hasCue(reply, 'thisConversation')) unrelatedCues.push('workTerm');
  // "I will call him on Monday" does not pass the phone.
  if (hasValue(maskCues(reply, 'hold'))) unrelatedCues.push('handOver');
  // "You have the wrong number" corrects a value.
  if (promptType === 'readBack') unrelatedCues.push('wrongPerson');
  return maskCues(reply, ...unrelatedCues);
}

function holdsAnswer(reply: ParsedReply, promptType: PromptType): boolean {
  if (OPENING_PROMPT_TYPES.includes(promptType)) return false;
  if (promptType === 'open' || promptType === 'readBack') return true;
  // An echo of the question is no answer, and neither is "tomorrow" to a question for a number.
  const statements = maskCues(removeInquiries(reply), 'topicReference', 'laterToday');
  const asksNumber = promptType === 'hours' || promptType === 'travel';
  const content = asksNumber ? maskCues(statements, 'postponement') : statements;
  return hasValue(content) || hasCue(content, 'answerTerm');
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
      return classifyIdentity(reply, contactName);
    case 'consent':
      return classifyConsent(reply);
    case 'readBack':
      return classifyReadBack(reply);
    default:
      return 'answer';
  }
}

/** Classifies a text of which the tokenizer keeps nothing: "Eh?", "Um…" or no words at all. */
function classifyFiller(text: string): ReplyIntent {
  if (!/[a-z]/i.test(text)) return 'unknown';
  return text.includes('?') ? 'requestRepeat' : 'hold';
}

/** A mailbox greeting or a refusal need not be in the language that the contact is listed with. */
function classifyOtherLanguage(reply: ParsedReply, input: ReplyInput): ReplyIntent | null {
  const otherReply = parsePromptReply(input, OTHER_LANGUAGE[input.language]);
  if (hasCue(reply, 'functionWord') && !hasCue(otherReply, 'functionWord')) return null;
  const needsOtherLanguage =
    OPENING_PROMPT_TYPES.includes(input.promptType) && hasCue(otherReply, 'languageBarrier');
  return findExplicitIntent(otherReply) ?? (needsOtherLanguage ? 'requestHuman' : null);
}

/** Classifies a reply that holds no answer, in which weaker evidence therefore counts. */
function classifyNonAnswer(reply: ParsedReply, promptType: PromptType): ReplyIntent | null {
  const intent = findImpliedIntent(reply) ?? findDigression(reply);
  if (intent !== null || promptType === 'greeting' || promptType === 'identity') return intent;
  return promptType === 'consent' ? inferConsentIntent(reply) : inferTaskIntent(reply);
}

/** Returns what the called party means by `text`, said after a prompt of type `promptType`. */
export function classifyReply(input: ReplyInput): ReplyIntent {
  const { text, language, promptType } = input;
  const reply = parsePromptReply(input, language);
  if (reply.tokens.length === 0) return classifyFiller(text);
  if (!OPENING_PROMPT_TYPES.includes(promptType) && hasCue(reply, 'presenceCheck')) {
    return 'requestRepeat';
  }
  return (
    findExplicitIntent(reply) ??
    classifyOtherLanguage(reply, input) ??
    (holdsAnswer(reply, promptType)
      ? findDigression(reply)
      : classifyNonAnswer(reply, promptType)) ??
    (asksQuestion(reply) ? 'askQuestion' : classifyResponse(reply, input))
  );
}

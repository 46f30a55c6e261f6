import type { Language } from '../../documents';
import { tokenize } from '../../language';
import { classifyConsent, classifyIdentity, classifyReadBack } from './agreement';
import {
  findDigression,
  findExplicitIntent,
  findImpliedIntent,
  findSubjectIntent,
} from './findIntent';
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

function parsePromptReply({ text, promptType }: ReplyInput, language: Language): ParsedReply {
  const reply = parseReply(text, language);
  const describesWork = holdsAnswer(reply, promptType) && !hasCue(reply, 'thisConversation');
  return describesWork ? maskCues(reply, 'workTerm') : reply;
}

function holdsAnswer(reply: ParsedReply, promptType: PromptType): boolean {
  if (OPENING_PROMPT_TYPES.includes(promptType)) return false;
  if (promptType === 'readBack' && classifyReadBack(reply) === 'confirm') return true;
  if (promptType === 'open') return true;
  // An echo of the question is no answer, and neither is "tomorrow" to a question for a number.
  const statements = removeInquiries(reply);
  const asksNumber = promptType === 'hours' || promptType === 'travel';
  const content = asksNumber ? maskCues(statements, 'postponement') : statements;
  return hasValue(content) || hasCue(content, 'answerTerm');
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

/** Classifies a text of which the tokenizer keeps nothing: "Eh?", "Um…" or no words at all. */
function classifyFiller(text: string): ReplyIntent {
  if (!/[a-z]/i.test(text)) return 'unknown';
  return text.includes('?') ? 'requestRepeat' : 'hold';
}

/** Returns what the called party means by `text`, said after a prompt of type `promptType`. */
export function classifyReply(input: ReplyInput): ReplyIntent {
  const { text, language, promptType } = input;
  const reply = parsePromptReply(input, language);
  if (reply.tokens.length === 0) return classifyFiller(text);
  const hasAnswer = holdsAnswer(reply, promptType);
  return (
    findExplicitIntent(reply) ??
    // A mailbox greeting or a refusal need not be in the language that the contact is listed with.
    findExplicitIntent(parsePromptReply(input, OTHER_LANGUAGE[language])) ??
    (hasAnswer ? null : findImpliedIntent(reply)) ??
    findDigression(reply) ??
    (promptType === 'consent' ? findSubjectIntent(reply) : null) ??
    (asksQuestion(reply) ? 'askQuestion' : classifyResponse(reply, input))
  );
}

import { tokenize } from '../../language';
import { isFactTopic } from '../../script/Script';
import { classifyReply } from '../replies/classifyReply';
import { classifyReadBack } from '../replies/confirmation';
import { hasCue, hasValue, type ParsedReply, parseReply } from '../replies/ParsedReply';
import type { PromptType, ReplyIntent } from '../replies/ReplyIntent';
import type { DialogState, Reply } from './DialogState';
import { getCurrentItem } from './scriptItems';

/** The part of a question that must have been played for a reply to count as its answer. */
const MIN_HEARD_FRACTION = 0.7;

export function isPromptHeard({ utterances }: DialogState, playedCount: number): boolean {
  return playedCount >= utterances.length - 1 + MIN_HEARD_FRACTION;
}

function getItemPromptType(state: DialogState, playedCount: number): PromptType {
  // "Yes… no" interrupts the first question, and withdraws the consent.
  const followsConsent = state.previousItem === null && state.readBackCount === 0;
  if (followsConsent && !isPromptHeard(state, playedCount)) return 'greeting';
  const topic = getCurrentItem(state)?.topic;
  return topic !== undefined && isFactTopic(topic) ? topic : 'open';
}

function getPromptType(state: DialogState, playedCount: number): PromptType {
  switch (state.phase) {
    case 'identity':
      return isPromptHeard(state, playedCount) ? 'identity' : 'greeting';
    case 'consent':
      return 'consent';
    case 'item':
      return getItemPromptType(state, playedCount);
    case 'readBack':
    case 'correction':
      return 'readBack';
    case 'mailboxGreeting':
    case 'farewell':
      return 'open';
    default:
      return 'greeting';
  }
}

/** Returns true for "Call me tomorrow" or "I never use AI" after an instruction that asks just that. */
function answersInstruction(question: string, reply: ParsedReply, intent: ReplyIntent): boolean {
  if (intent === 'callLater') return hasValue(reply) && !hasCue(reply, 'interruption', 'activity');
  const { language } = reply;
  return (
    intent === 'declineAi' &&
    hasCue({ language, tokens: tokenize(question, language) }, 'machine') &&
    !hasCue(reply, 'thisConversation', 'refusal')
  );
}

/** Classifies `reply`, taking into account what `classifyReply` cannot know about the prompt. */
export function getReplyIntent(
  state: DialogState,
  playedCount: number,
  { text }: Reply,
): ReplyIntent {
  const { language, contactName } = state.script;
  const promptType = getPromptType(state, playedCount);
  const intent = classifyReply({ text, language, promptType, contactName });
  const reply = parseReply(text, language);
  const item = getCurrentItem(state);
  if (item?.topic.startsWith('instruction') && answersInstruction(item.text, reply, intent)) {
    return 'answer';
  }
  // "Correct, call me tomorrow" is meant for the recruiter, and must not cause a second AI call.
  const isConfirmation =
    intent === 'callLater' && promptType === 'readBack' && classifyReadBack(reply) === 'confirm';
  return isConfirmation ? 'confirm' : intent;
}

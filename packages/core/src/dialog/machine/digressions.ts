import { getOpening } from '../../script/createScript';
import { isFactTopic, type ScriptItem, type Utterance } from '../../script/Script';
import { hasCue, parseReply } from '../replies/ParsedReply';
import { answersBeforeAsking, confirmsBeforeAsking } from '../replies/questions';
import type { ReplyIntent } from '../replies/ReplyIntent';
import { confirmPrompt } from './answerPrompt';
import type { DialogState, Reply } from './DialogState';
import { addAnswer } from './extractAnswers';
import { playDigression } from './repetition';
import { finishItem, getCurrentItem } from './scriptItems';
import { getStatement } from './transitions';

/** The script knows why it calls, for how long and that it records; other questions are passed on. */
function getQuestionResponse(state: DialogState, reply: Reply): Utterance {
  const question = parseReply(reply.text, state.script.language);
  if (hasCue(question, 'recordingQuestion')) {
    return { kind: 'statement', text: state.script.phrases.notice };
  }
  if (hasCue(question, 'durationQuestion')) return getStatement(state, 'duration');
  return getStatement(state, hasCue(question, 'purposeQuestion') ? 'purpose' : 'questionNoted');
}

function resumeItem(state: DialogState, item: ScriptItem, reply: Reply): DialogState {
  if (item.kind === 'statement') return finishItem(state);
  const mayAnswer =
    isFactTopic(item.topic) || answersBeforeAsking(parseReply(reply.text, state.script.language));
  const nextState = mayAnswer ? { ...state, answers: addAnswer(state, item, reply) } : state;
  return nextState.answers[item.topic]
    ? finishItem(nextState)
    : playDigression(nextState, state.prompt);
}

/** Moves on when a reply that asks a question also answers the prompt, and else asks it again. */
function resumeAfterQuestion(state: DialogState, reply: Reply): DialogState {
  const item = getCurrentItem(state);
  if (item) return resumeItem(state, item, reply);
  const isConfirmed =
    (state.phase === 'identity' || state.phase === 'readBack') &&
    confirmsBeforeAsking(parseReply(reply.text, state.script.language));
  return isConfirmed ? confirmPrompt(state) : playDigression(state, state.prompt.slice(-1));
}

/** Returns null when `intent` is not one that pauses the script. */
export function handleDigression(
  state: DialogState,
  intent: ReplyIntent,
  reply: Reply,
  isPromptHeard: boolean,
): DialogState | null {
  if (intent === 'requestRepeat') {
    // Whoever missed the first question may have missed the disclosure too.
    const opening = state.phase === 'identity' ? getOpening(state.script) : [];
    return playDigression(state, [...opening, ...state.prompt]);
  }
  if (intent !== 'askIdentity' && intent !== 'askQuestion') return null;
  const response =
    intent === 'askIdentity'
      ? getStatement(state, 'identification')
      : getQuestionResponse(state, reply);
  const nextState = isPromptHeard
    ? resumeAfterQuestion(state, reply)
    : playDigression(state, state.prompt);
  return { ...nextState, utterances: [response, ...nextState.utterances] };
}

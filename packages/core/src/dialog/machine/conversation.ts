import { hasCue, parseReply } from '../replies/ParsedReply';
import type { ReplyIntent } from '../replies/ReplyIntent';
import { getOpening } from '../../script/createScript';
import type { ScriptItem, Utterance } from '../../script/Script';
import type { DialogState, Reply } from './DialogState';
import { addAnswer, addFacts, extendAnswer, isFactTopic, wantsNoWork } from './extractAnswers';
import { applyNewValues, reopenNamedTopics, startNextItem } from './readBack';
import {
  createQuestion,
  enterPhase,
  getStatement,
  playUtterances,
  sayFarewell,
} from './transitions';

const MAX_DIGRESSION_COUNT = 4;
const HOLD_TIMEOUT_MS = 15_000;

function getCurrentItem(state: DialogState): ScriptItem | undefined {
  return state.phase === 'item' ? state.pendingItems[0] : undefined;
}

export function finishItem(state: DialogState): DialogState {
  const [previousItem = null, ...pendingItems] = state.pendingItems;
  return startNextItem({ ...state, previousItem, pendingItems });
}

function abandonPrompt(state: DialogState): DialogState {
  if (state.phase === 'item') return finishItem(state);
  const isOpening = state.phase === 'identity' || state.phase === 'consent';
  return sayFarewell(state, isOpening ? 'noConsent' : 'completed');
}

/** Asks once more after silence or a reply that was not understood, and then moves on. */
export function retryPrompt(state: DialogState): DialogState {
  if (state.isRetry) return abandonPrompt(state);
  const topic = getCurrentItem(state)?.topic;
  const utterances =
    topic !== undefined && isFactTopic(topic)
      ? [createQuestion(state.script.phrases.retryQuestions[topic])]
      : [getStatement(state, 'notUnderstood'), ...state.prompt.slice(-1)];
  return playUtterances({ ...state, isRetry: true }, utterances);
}

function playDigression(state: DialogState, utterances: Utterance[]): DialogState {
  if (state.digressionCount >= MAX_DIGRESSION_COUNT) return abandonPrompt(state);
  const nextState = playUtterances(
    { ...state, digressionCount: state.digressionCount + 1 },
    utterances,
  );
  return utterances.length === 0 ? { ...nextState, replyTimeoutMs: HOLD_TIMEOUT_MS } : nextState;
}

/**
 * Continues after speech that began before the prompt was heard. That speech does not answer the
 * prompt: it is the rest of the previous answer, after a pause.
 */
export function resumePrompt(
  state: DialogState,
  playedCount: number,
  reply: Reply | null,
): DialogState {
  const { previousItem } = state;
  const isContinuation = reply !== null && previousItem?.kind === 'question' && playedCount < 1;
  const nextState = isContinuation
    ? { ...state, answers: extendAnswer(state, previousItem, reply) }
    : state;
  if (isContinuation && state.phase === 'readBack')
    return startNextItem({ ...nextState, readBackAnswers: {} });
  const item = getCurrentItem(nextState);
  if (item && nextState.answers[item.topic]) return finishItem(nextState);
  return playDigression(nextState, state.utterances.slice(Math.floor(playedCount)));
}

/** The script knows why it calls and that it records; any other question is passed on. */
function getQuestionResponse(state: DialogState, reply: Reply): Utterance {
  const question = parseReply(reply.text, state.script.language);
  if (hasCue(question, 'recordingQuestion'))
    return { kind: 'statement', text: state.script.phrases.notice };
  return getStatement(state, hasCue(question, 'purposeQuestion') ? 'purpose' : 'questionNoted');
}

function respondToQuestion(state: DialogState, response: Utterance, reply: Reply): DialogState {
  const item = getCurrentItem(state);
  const answers = item ? addFacts(state, item, reply) : state.answers;
  const isItemDone =
    item !== undefined && (item.kind === 'statement' || answers[item.topic] !== undefined);
  const nextState = isItemDone
    ? finishItem({ ...state, answers })
    : playDigression({ ...state, answers }, state.prompt);
  return { ...nextState, utterances: [response, ...nextState.utterances] };
}

/** Returns null when `intent` is not one that pauses the script. */
export function handleDigression(
  state: DialogState,
  intent: ReplyIntent,
  reply: Reply,
): DialogState | null {
  switch (intent) {
    case 'askIdentity':
      return respondToQuestion(state, getStatement(state, 'identification'), reply);
    case 'askQuestion':
      return respondToQuestion(state, getQuestionResponse(state, reply), reply);
    case 'requestRepeat': {
      // Whoever missed the first question may have missed the disclosure too.
      const opening = state.phase === 'identity' ? getOpening(state.script) : [];
      return playDigression(state, [...opening, ...state.prompt]);
    }
    default:
      return null;
  }
}

function answerItem(state: DialogState, item: ScriptItem, reply: Reply): DialogState {
  if (item.kind === 'statement') return finishItem(state);
  const nextState = { ...state, answers: addAnswer(state, item, reply) };
  const answer = nextState.answers[item.topic];
  if (answer === undefined) return retryPrompt(nextState);
  const isUnavailable =
    item.topic === 'availability' && !answer.startDate && wantsNoWork(state, reply);
  // Someone who no longer wants work is spared the remaining questions.
  return finishItem(isUnavailable ? { ...nextState, pendingItems: [item] } : nextState);
}

function correctAnswers(state: DialogState, reply: Reply): DialogState {
  const correctedState = applyNewValues(state, reply) ?? reopenNamedTopics(state, reply);
  if (correctedState !== null) return correctedState;
  if (state.phase === 'correction') return retryPrompt(state);
  const question = createQuestion(state.script.phrases.questions.correction);
  return enterPhase({ ...state, previousItem: null }, 'correction', [question]);
}

/** Handles a reply to a prompt that was heard. */
export function answerPrompt(state: DialogState, intent: ReplyIntent, reply: Reply): DialogState {
  const item = getCurrentItem(state);
  switch (intent) {
    case 'hold':
      return playDigression(state, []);
    case 'consent':
      return startNextItem({ ...state, hasConsent: true });
    case 'confirm':
      if (state.phase === 'identity')
        return enterPhase(state, 'consent', [createQuestion(state.script.consentQuestion)]);
      // "Yes, 36 hours" corrects a read-back of 32.
      return applyNewValues(state, reply) ?? sayFarewell(state, 'completed');
    case 'correct':
      return correctAnswers(state, reply);
    default:
      if (item) return answerItem(state, item, reply);
      return state.phase === 'correction' ? correctAnswers(state, reply) : retryPrompt(state);
  }
}

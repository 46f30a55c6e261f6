import { isFactTopic, type Utterance } from '../../script/Script';
import type { DialogState, Reply } from './DialogState';
import { extendAnswer } from './extractAnswers';
import { finishItem, getCurrentItem, startNextItem } from './scriptItems';
import { createQuestion, getStatement, playUtterances, sayFarewell } from './transitions';

const MAX_DIGRESSION_COUNT = 4;
const HOLD_TIMEOUT_MS = 15_000;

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

/** Plays `utterances`, or waits when there are none, without using up the prompt's retry. */
export function playDigression(state: DialogState, utterances: Utterance[]): DialogState {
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
  if (isContinuation && state.phase === 'readBack') {
    return startNextItem({ ...nextState, readBackAnswers: {} });
  }
  const item = getCurrentItem(nextState);
  if (item && nextState.answers[item.topic]) return finishItem(nextState);
  return playDigression(nextState, state.utterances.slice(Math.floor(playedCount)));
}

import type { ScriptItem } from '../../script/Script';
import type { ReplyIntent } from '../replies/ReplyIntent';
import { applyNewValues, reopenNamedTopics } from './corrections';
import type { DialogState, Reply } from './DialogState';
import { addAnswer, wantsNoWork } from './extractAnswers';
import { playDigression, retryPrompt } from './repetition';
import { finishItem, getCurrentItem, startNextItem } from './scriptItems';
import { createQuestion, enterPhase, sayFarewell } from './transitions';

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

/** Continues after a yes to the identity question or to the read-back. */
export function confirmPrompt(state: DialogState): DialogState {
  return state.phase === 'identity'
    ? enterPhase(state, 'consent', [createQuestion(state.script.consentQuestion)])
    : sayFarewell(state, 'completed');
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
      if (state.phase === 'identity') return confirmPrompt(state);
      // "Yes, 36 hours" corrects a read-back of 32.
      return applyNewValues(state, reply) ?? confirmPrompt(state);
    case 'correct':
      return correctAnswers(state, reply);
    default:
      if (item) return answerItem(state, item, reply);
      return state.phase === 'correction' ? correctAnswers(state, reply) : retryPrompt(state);
  }
}

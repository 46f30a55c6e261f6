import { createScript, getOpening } from '../../script/createScript';
import type { DialogOptions } from '../../script/DialogOptions';
import type { Utterance } from '../../script/Script';
import { isRefusal, type ReplyIntent } from '../replies/ReplyIntent';
import { answerPrompt } from './answerPrompt';
import type { CallContext, DialogEvent, DialogState, Reply } from './DialogState';
import { handleDigression } from './digressions';
import { finishFarewell, handleEndingIntent, terminateDialog } from './endings';
import { getReplyIntent, isPromptHeard } from './getReplyIntent';
import { resumePrompt, retryPrompt } from './repetition';
import { finishItem } from './scriptItems';
import {
  awaitMailboxTone,
  awaitTransfer,
  createQuestion,
  endDialog,
  enterPhase,
  getStatement,
  startDisclosure,
} from './transitions';

export function isInterruptible({ kind }: Utterance): boolean {
  return kind !== 'disclosure' && kind !== 'notice';
}

/** Returns the only initial state, whose utterances are the disclosure and the notice. */
export function startDialog(options: DialogOptions, context: CallContext): DialogState {
  const script = createScript(options);
  const opening = getOpening(script);
  return {
    ...context,
    script,
    phase: 'disclosure',
    utterances: opening,
    replyTimeoutMs: 0,
    prompt: opening,
    isRetry: false,
    digressionCount: 0,
    readBackCount: 0,
    pendingItems: script.items,
    previousItem: null,
    answers: {},
    readBackAnswers: {},
    isDisclosed: false,
    hasConsent: false,
    isRecordingRefused: false,
    voicemailLeft: false,
    ending: null,
  };
}

function startIdentityCheck(state: DialogState): DialogState {
  return enterPhase({ ...state, previousItem: null }, 'identity', [
    createQuestion(state.script.phrases.questions.identity),
  ]);
}

/** Returns null unless `intent` shows that someone or something else is on the line. */
function handleOtherListener(state: DialogState, intent: ReplyIntent): DialogState | null {
  if (intent === 'handOver') return awaitTransfer(state, []);
  // No mailbox answers a question, so after an answer "leave a message" is the candidate talking.
  if (Object.keys(state.answers).length > 0) return null;
  if (intent === 'screening') {
    return awaitTransfer(state, [getStatement(state, 'screeningMessage')]);
  }
  return intent === 'voicemail' ? awaitMailboxTone(state) : null;
}

function handleSilence(state: DialogState, playedCount: number): DialogState {
  switch (state.phase) {
    case 'disclosure':
      return startIdentityCheck(state);
    case 'transfer':
      return endDialog(state, 'noConsent');
    case 'mailboxGreeting':
      return {
        ...enterPhase(state, 'mailboxMessage', [getStatement(state, 'mailboxMessage')]),
        isRetry: state.isRetry,
      };
    case 'farewell':
      return finishFarewell(state, playedCount, 'unknown');
    default:
      if (!isPromptHeard(state, playedCount)) return resumePrompt(state, playedCount, null);
      return state.prompt.at(-1)?.kind === 'statement' ? finishItem(state) : retryPrompt(state);
  }
}

function continuePhase(
  state: DialogState,
  playedCount: number,
  intent: ReplyIntent,
  reply: Reply,
): DialogState {
  if (state.phase === 'transfer') {
    return intent === 'hold' ? awaitTransfer(state, []) : startDisclosure(state);
  }
  if (state.phase === 'disclosure') {
    const identityState = startIdentityCheck(state);
    return handleDigression(identityState, intent, reply, false) ?? identityState;
  }
  const isCorrection = intent === 'correct' && playedCount >= 1;
  const isAnswer = isCorrection || isPromptHeard(state, playedCount);
  return (
    handleDigression(state, intent, reply, isAnswer) ??
    (isAnswer ? answerPrompt(state, intent, reply) : resumePrompt(state, playedCount, reply))
  );
}

function handleReply(state: DialogState, playedCount: number, reply: Reply): DialogState {
  const intent = getReplyIntent(state, playedCount, reply);
  if (state.phase === 'farewell') {
    return handleEndingIntent(state, intent, reply) ?? finishFarewell(state, playedCount, intent);
  }
  if (state.phase === 'mailboxGreeting' && intent !== 'optOut') {
    // "You can call my colleague" is part of a greeting, so a refusal only cancels the message.
    return isRefusal(intent) ? endDialog(state) : (handleOtherListener(state, intent) ?? state);
  }
  return (
    handleEndingIntent(state, intent, reply) ??
    handleOtherListener(state, intent) ??
    continuePhase(state, playedCount, intent, reply)
  );
}

/** A late tone interrupts the message, which then starts once more so that all of it is kept. */
function finishMailboxMessage(state: DialogState, playedCount: number): DialogState {
  const voicemailLeft = playedCount >= state.utterances.length;
  if (voicemailLeft || state.isRetry) return endDialog({ ...state, voicemailLeft });
  return awaitMailboxTone({ ...state, isRetry: true });
}

function handleEvent(
  state: DialogState,
  { playedCount, reply, termination }: DialogEvent,
): DialogState {
  if (state.phase === 'mailboxMessage') return finishMailboxMessage(state, playedCount);
  if (reply !== null) return handleReply(state, playedCount, reply);
  return termination === null || state.phase === 'farewell'
    ? handleSilence(state, playedCount)
    : state;
}

/** Every transition passes through here, so nothing is said to anyone before the disclosure. */
function prependDisclosure(state: DialogState): DialogState {
  const [firstUtterance] = state.utterances;
  if (state.isDisclosed || firstUtterance === undefined || firstUtterance.kind === 'disclosure') {
    return state;
  }
  return { ...state, utterances: [...getOpening(state.script), ...state.utterances] };
}

/** Returns the state after `event`. The dialog is over when its phase is `ended`. */
export function advanceDialog(state: DialogState, event: DialogEvent): DialogState {
  if (state.phase === 'ended') return state;
  const openingLength = state.utterances.filter((utterance) => !isInterruptible(utterance)).length;
  const isOpeningCut = event.playedCount < openingLength;
  // What a screening assistant heard does not count for the person who takes the call after it.
  const isDisclosed =
    state.phase !== 'transfer' && (openingLength > 0 ? !isOpeningCut : state.isDisclosed);
  const termination = event.termination ?? (isOpeningCut ? 'speechFailed' : null);
  const nextState = handleEvent({ ...state, isDisclosed }, { ...event, termination });
  return prependDisclosure(
    termination === null ? nextState : terminateDialog(nextState, termination),
  );
}

import { getOpening } from '../../script/createScript';
import type { DialogEnding, SpokenEnding } from '../../script/DialogEnding';
import type { Phrases, Utterance } from '../../script/Script';
import type { DialogPhase, DialogState } from './DialogState';

const REPLY_TIMEOUT_MS = 6000;
const TRANSFER_TIMEOUT_MS = 40_000;
/** Longer than the pauses in a mailbox greeting and before its tone. */
const MAILBOX_SILENCE_MS = 2000;

export function createQuestion(text: string): Utterance {
  return { kind: 'question', text };
}

export function getStatement(state: DialogState, name: keyof Phrases['statements']): Utterance {
  return { kind: 'statement', text: state.script.phrases.statements[name] };
}

/** Plays `utterances` in the current phase, and waits for a reply only after a question. */
export function playUtterances(state: DialogState, utterances: Utterance[]): DialogState {
  const replyTimeoutMs = utterances.at(-1)?.kind === 'question' ? REPLY_TIMEOUT_MS : 0;
  return { ...state, utterances, replyTimeoutMs };
}

export function enterPhase(
  state: DialogState,
  phase: DialogPhase,
  prompt: Utterance[],
): DialogState {
  return playUtterances({ ...state, phase, prompt, isRetry: false, digressionCount: 0 }, prompt);
}

export function startDisclosure(state: DialogState): DialogState {
  return enterPhase({ ...state, isDisclosed: false }, 'disclosure', getOpening(state.script));
}

export function sayFarewell(state: DialogState, ending: SpokenEnding): DialogState {
  return enterPhase({ ...state, ending }, 'farewell', [getStatement(state, ending)]);
}

/** Ends without another word. An ending that is already set takes precedence over `ending`. */
export function endDialog(state: DialogState, ending: DialogEnding = 'hungUp'): DialogState {
  return enterPhase({ ...state, ending: state.ending ?? ending }, 'ended', []);
}

export function awaitTransfer(state: DialogState, utterances: Utterance[]): DialogState {
  const transferState = enterPhase(
    { ...state, isDisclosed: false, ending: null },
    'transfer',
    utterances,
  );
  return { ...transferState, replyTimeoutMs: TRANSFER_TIMEOUT_MS };
}

export function awaitMailboxTone(state: DialogState): DialogState {
  if (!state.shouldLeaveVoicemail) return endDialog(state, 'voicemail');
  return {
    ...state,
    phase: 'mailboxGreeting',
    ending: 'voicemail',
    isDisclosed: false,
    utterances: [],
    replyTimeoutMs: MAILBOX_SILENCE_MS,
  };
}

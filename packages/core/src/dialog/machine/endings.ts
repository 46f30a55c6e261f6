import type { DialogEnding, SpokenEnding } from '../../script/DialogEnding';
import { refusesRecording } from '../replies/objections';
import { parseReply } from '../replies/ParsedReply';
import type { ReplyIntent } from '../replies/ReplyIntent';
import type { DialogState, Reply, Termination } from './DialogState';
import { isPromptHeard } from './getReplyIntent';
import { endDialog, getStatement, playUtterances, sayFarewell } from './transitions';

const ENDINGS_BY_INTENT: Partial<Record<ReplyIntent, SpokenEnding>> = {
  optOut: 'optedOut',
  refuseRecording: 'refusedRecording',
  wrongPerson: 'wrongPerson',
  requestHuman: 'requestedHuman',
  declineAi: 'declinedAi',
  callLater: 'callLater',
};

/** A reply during the farewell replaces the ending only by one that is later in this list. */
const ENDING_PRIORITIES: (DialogEnding | null)[] = [
  'callLater',
  'completed',
  'declinedAi',
  'requestedHuman',
  'wrongPerson',
  'refusedRecording',
  'optedOut',
];

/** Returns null when `intent` does not end the call or change how it ends. */
export function handleEndingIntent(
  state: DialogState,
  intent: ReplyIntent,
  reply: Reply,
): DialogState | null {
  const ending = ENDINGS_BY_INTENT[intent];
  if (ending === undefined) return null;
  const isRecordingRefused =
    state.isRecordingRefused ||
    intent === 'refuseRecording' ||
    refusesRecording(parseReply(reply.text, state.script.language));
  const nextState = { ...state, isRecordingRefused };
  const takesPriority = ENDING_PRIORITIES.indexOf(ending) > ENDING_PRIORITIES.indexOf(state.ending);
  return takesPriority ? sayFarewell(nextState, ending) : endDialog(nextState);
}

/** Hangs up, after responding once to a last question or repeating an interrupted farewell once. */
export function finishFarewell(
  state: DialogState,
  playedCount: number,
  intent: ReplyIntent,
): DialogState {
  if (state.isRetry) return endDialog(state);
  const retryState = { ...state, isRetry: true };
  if (intent === 'askQuestion' && state.ending === 'completed') {
    return playUtterances(retryState, [
      getStatement(state, 'questionNoted'),
      getStatement(state, 'goodbye'),
    ]);
  }
  return isPromptHeard(state, playedCount)
    ? endDialog(state)
    : playUtterances(retryState, state.prompt);
}

export function terminateDialog(state: DialogState, termination: Termination): DialogState {
  if (termination === 'hungUp' || !state.isDisclosed) return endDialog(state, termination);
  return state.ending === null ? sayFarewell(state, termination) : state;
}

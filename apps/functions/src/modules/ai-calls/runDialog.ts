import {
  advanceDialog,
  type DialogState,
  isInterruptible,
  type Utterance,
} from '@callega/core/dialog';
import type { TranscriptTurn } from '@callega/core/documents';

import type { AiCallConnection } from '../../services/AiCallDialer';
import type { CallListener } from './CallListener';
import type { PromptCache } from './PromptCache';

export interface DialogChannel {
  connection: Pick<AiCallConnection, 'playAudio'>;
  listener: CallListener;
  prompts: PromptCache;
  /** Called each time the disclosure and the notice have been played to their end. */
  onOpeningPlayed(): void;
  onSpeechError(error: unknown): void;
}

/** Estimates the words that were played from the share of the audio that was. */
function getPlayedText(text: string, playedFraction: number): string {
  if (playedFraction >= 1) return text;
  const wordsEnd = text.lastIndexOf(' ', Math.floor(text.length * playedFraction));
  return wordsEnd > 0 ? `${text.slice(0, wordsEnd)}…` : '';
}

/** Returns the fraction of `utterance` that was played, and appends that part to `turns`. */
async function playUtterance(
  channel: DialogChannel,
  utterance: Utterance,
  turns: TranscriptTurn[],
): Promise<number> {
  const { connection, listener, prompts } = channel;
  const audio = await prompts.getAudio(utterance.text);
  const signal = isInterruptible(utterance) ? listener.bargeInSignal : undefined;
  if (signal?.aborted) return 0;
  const startMs = listener.positionMs;
  const playedFraction = (await connection.playAudio(audio, signal)) / audio.samples.length;
  const text = getPlayedText(utterance.text, playedFraction);
  if (text !== '') turns.push({ speaker: 'ai', startMs, text });
  if (utterance.kind === 'notice' && playedFraction >= 1) channel.onOpeningPlayed();
  return playedFraction;
}

/** Plays until an utterance is interrupted or fails, and returns the event's `playedCount`. */
async function playUtterances(
  channel: DialogChannel,
  utterances: Utterance[],
  turns: TranscriptTurn[],
): Promise<number> {
  // The lines of a read-back are synthesized while its fixed first sentence plays.
  channel.prompts.loadTexts(utterances.map(({ text }) => text)).catch(channel.onSpeechError);
  for (const [index, utterance] of utterances.entries()) {
    try {
      const playedFraction = await playUtterance(channel, utterance, turns);
      if (playedFraction < 1) return index + playedFraction;
    } catch (error) {
      channel.onSpeechError(error);
      return index;
    }
  }
  return utterances.length;
}

/** Inserts `turn` by its start, since speech can begin during a prompt, and returns its index. */
function insertTurn(turns: TranscriptTurn[], turn: TranscriptTurn): number {
  const turnIndex = turns.findLastIndex(({ startMs }) => startMs <= turn.startMs) + 1;
  turns.splice(turnIndex, 0, turn);
  return turnIndex;
}

/** Plays and listens as the state machine directs, until it ends. */
export async function runDialog(
  channel: DialogChannel,
  initialState: DialogState,
): Promise<{ state: DialogState; turns: TranscriptTurn[] }> {
  const { listener } = channel;
  const turns: TranscriptTurn[] = [];
  let state = initialState;
  while (state.phase !== 'ended') {
    const playedCount = await playUtterances(channel, state.utterances, turns);
    const isInterrupted = playedCount < state.utterances.length;
    const speech = await listener.awaitReply(isInterrupted ? 0 : state.replyTimeoutMs);
    const reply = speech && {
      ...speech,
      turnIndex: insertTurn(turns, { speaker: 'remote', ...speech }),
    };
    state = advanceDialog(state, { playedCount, reply, termination: listener.termination });
  }
  return { state, turns };
}

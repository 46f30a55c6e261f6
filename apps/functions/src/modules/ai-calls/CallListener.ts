import { EventEmitter, once } from 'node:events';

import type { Termination } from '@callega/core/dialog';
import { MAX_AI_CALL_DURATION_MS } from '@callega/core/documents';

import type { PcmAudio } from '../../audio/PcmAudio';
import type { SpeechSegment, SpeechSegmenter } from './SpeechSegmenter';

/** The part of MAX_AI_CALL_DURATION_MS that is reserved for the last reply and the farewell. */
const FAREWELL_RESERVE_MS = 15_000;

export interface RecognizedSpeech {
  startMs: number;
  text: string;
}

/**
 * Turns the remote party's audio into replies. Its clock is the number of frames received, so its
 * times match the recording's and it needs no timer.
 */
export class CallListener {
  /** Why the call cannot continue, or null while it can. */
  termination: Termination | null = null;
  private readonly changes = new EventEmitter();
  private readonly pendingSpeech: Promise<RecognizedSpeech>[] = [];
  private bargeIn = new AbortController();

  /** `recognizeSpeech` never rejects; it resolves with '' for audio without words. */
  constructor(
    private readonly segmenter: SpeechSegmenter,
    private readonly recognizeSpeech: (audio: PcmAudio) => Promise<string>,
  ) {}

  get positionMs(): number {
    return this.segmenter.positionMs;
  }

  /** Aborts when the remote party starts to speak, and stays so until `awaitReply` has returned. */
  get bargeInSignal(): AbortSignal {
    return this.bargeIn.signal;
  }

  pushFrame(frame: PcmAudio): void {
    if (this.termination === 'hungUp') return;
    this.startRecognition(this.segmenter.pushFrame(frame.samples));
    // The farewell at the time limit is played even over someone who does not stop talking.
    if (this.segmenter.isSpeaking && this.termination === null) this.bargeIn.abort();
    if (this.positionMs >= MAX_AI_CALL_DURATION_MS - FAREWELL_RESERVE_MS) {
      this.terminate('timeLimit');
    }
    this.changes.emit('change');
  }

  /** Stops playback and waiting. Only a hang-up replaces an earlier termination. */
  terminate(termination: Termination): void {
    if (this.termination !== null && termination !== 'hungUp') return;
    this.termination = termination;
    this.bargeIn.abort();
    this.changes.emit('change');
  }

  /**
   * Returns everything said since the previous reply, once the speaker has stopped. Returns null
   * when no words begin within `timeoutMs`.
   */
  async awaitReply(timeoutMs: number): Promise<RecognizedSpeech | null> {
    const deadlineMs = this.positionMs + timeoutMs;
    const parts: RecognizedSpeech[] = [];
    do {
      await this.waitUntil(() => this.hasSpeech() || this.positionMs >= deadlineMs);
      parts.push(...(await this.collectSpeech()));
    } while (parts.length === 0 && this.positionMs < deadlineMs && this.termination === null);
    this.bargeIn = new AbortController();
    const [firstPart] = parts;
    return firstPart
      ? { startMs: firstPart.startMs, text: parts.map(({ text }) => text).join(' ') }
      : null;
  }

  /** Also collects speech that resumes while the previous part is being recognized. */
  private async collectSpeech(): Promise<RecognizedSpeech[]> {
    const parts: RecognizedSpeech[] = [];
    let isLastPart = false;
    while (this.hasSpeech() && !isLastPart) {
      await this.waitUntil(() => !this.segmenter.isSpeaking);
      isLastPart = this.termination !== null;
      if (isLastPart) this.startRecognition(this.segmenter.endSpeech());
      parts.push(...(await Promise.all(this.pendingSpeech.splice(0))));
    }
    return parts.filter(({ text }) => text !== '');
  }

  private hasSpeech(): boolean {
    return this.segmenter.isSpeaking || this.pendingSpeech.length > 0;
  }

  private startRecognition(segment: SpeechSegment | null): void {
    if (segment === null) return;
    const { startMs, audio } = segment;
    this.pendingSpeech.push(this.recognizeSpeech(audio).then((text) => ({ startMs, text })));
  }

  private async waitUntil(isMet: () => boolean): Promise<void> {
    while (!isMet() && this.termination === null) await once(this.changes, 'change');
  }
}

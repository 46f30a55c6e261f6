import { setImmediate, setTimeout } from 'node:timers/promises';

import {
  concatenateSamples,
  getSampleCount,
  type PcmAudio,
} from '@callega/functions/src/audio/PcmAudio';
import { FRAME_DURATION_MS } from '@callega/functions/src/audio/voiceActivity';
import {
  type AiCallConnection,
  CALL_SAMPLE_RATE,
} from '@callega/functions/src/services/AiCallDialer';

import type { Prompt, PromptRegistry } from './PromptRegistry';
import type { ScriptedCandidate } from './ScriptedCandidate';

const FRAME_LENGTH = getSampleCount(FRAME_DURATION_MS, CALL_SAMPLE_RATE);

interface ConnectionOptions {
  candidate: ScriptedCandidate;
  promptRegistry: PromptRegistry;
  /** 1 is real time. */
  speedFactor: number;
  /** Receives the digital colleague's channel and the candidate's. `ended` waits for it. */
  onEnded(recording: [PcmAudio, PcmAudio]): Promise<void>;
}

interface Playback {
  prompt: Prompt;
  samples: Int16Array;
  playedSampleCount: number;
  signal: AbortSignal | undefined;
  resolve(playedSampleCount: number): void;
}

function joinFrames(frames: Int16Array[]): PcmAudio {
  return { sampleRate: CALL_SAMPLE_RATE, samples: concatenateSamples(frames) };
}

/** Exchanges audio with a scripted candidate frame by frame, and records both sides. */
export class FakeAiCallConnection implements AiCallConnection {
  readonly ended: Promise<void>;
  private readonly listeners: ((frame: PcmAudio) => void)[] = [];
  private readonly sentFrames: Int16Array[] = [];
  private readonly receivedFrames: Int16Array[] = [];
  private playback: Playback | null = null;
  private isActive = true;

  constructor(private readonly options: ConnectionOptions) {
    this.ended = this.runCall();
  }

  async playAudio(audio: PcmAudio, signal?: AbortSignal): Promise<number> {
    if (!this.isActive) return 0;
    const prompt = this.options.promptRegistry.getPrompt(audio);
    return new Promise((resolve) => {
      this.playback = { prompt, samples: audio.samples, playedSampleCount: 0, signal, resolve };
    });
  }

  onAudioFrame(listener: (frame: PcmAudio) => void): void {
    this.listeners.push(listener);
  }

  hangUp(): Promise<void> {
    this.isActive = false;
    return this.ended;
  }

  private async runCall(): Promise<void> {
    const { candidate, speedFactor, onEnded } = this.options;
    const startMs = performance.now();
    while (this.isActive && !candidate.hasHungUp) {
      const delayMs =
        startMs + (this.sentFrames.length * FRAME_DURATION_MS) / speedFactor - performance.now();
      // Yielding after every frame lets the dialog react to it at any speedFactor.
      await (delayMs >= 1 ? setTimeout(delayMs) : setImmediate());
      this.sentFrames.push(await this.sendFrame());
      const samples = candidate.readFrame(FRAME_LENGTH);
      this.receivedFrames.push(samples);
      for (const listener of this.listeners) listener({ sampleRate: CALL_SAMPLE_RATE, samples });
    }
    this.isActive = false;
    await onEnded([joinFrames(this.sentFrames), joinFrames(this.receivedFrames)]);
    // Deferred, so that the dialog learns of the hang-up before it sees the playback cut short.
    void setImmediate().then(() => this.playback?.resolve(this.playback.playedSampleCount));
  }

  private async sendFrame(): Promise<Int16Array> {
    const { playback } = this;
    const frame = new Int16Array(FRAME_LENGTH);
    if (playback === null) return frame;
    const { candidate } = this.options;
    if (playback.playedSampleCount === 0) await candidate.hearPrompt(playback.prompt, 'start');

    const samples = playback.samples.subarray(playback.playedSampleCount).subarray(0, FRAME_LENGTH);
    frame.set(samples);
    playback.playedSampleCount += samples.length;
    const isComplete = playback.playedSampleCount === playback.samples.length;
    if (isComplete) await candidate.hearPrompt(playback.prompt, 'end');
    if (isComplete || playback.signal?.aborted) {
      this.playback = null;
      playback.resolve(playback.playedSampleCount);
    }
    return frame;
  }
}

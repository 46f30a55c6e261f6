import type { PcmAudio } from '../../audio/PcmAudio';
import { CALL_SAMPLE_RATE } from '../../services/AiCallDialer';
import { FRAME_LENGTH, startFrameTimer } from './audioFrames';

/** A gap of up to this many timer ticks is jitter; a longer one is silence. */
const MAX_IDLE_TICK_COUNT = 10;

/**
 * Splits packets of any length into frames. A trunk may send nothing while the remote party is
 * silent, so silent frames are generated for that time.
 */
export class AudioReceiver {
  private readonly listeners: ((frame: PcmAudio) => void)[] = [];
  private readonly stopTimer = startFrameTimer((frameCount) => this.fillSilence(frameCount));
  private readonly pendingSamples: number[] = [];
  private emittedFrameCount = 0;
  private idleTickCount = 0;

  addListener(listener: (frame: PcmAudio) => void): void {
    this.listeners.push(listener);
  }

  receiveSamples(samples: Int16Array): void {
    this.idleTickCount = 0;
    this.pendingSamples.push(...samples);
    while (this.pendingSamples.length >= FRAME_LENGTH) {
      this.emitFrame(Int16Array.from(this.pendingSamples.splice(0, FRAME_LENGTH)));
    }
  }

  stop(): void {
    this.stopTimer();
    this.listeners.length = 0;
  }

  private fillSilence(elapsedFrameCount: number): void {
    // Ticks are counted instead of time, so a blocked event loop is not mistaken for silence.
    this.idleTickCount += 1;
    if (this.idleTickCount <= MAX_IDLE_TICK_COUNT) return;
    while (this.emittedFrameCount < elapsedFrameCount) this.emitFrame(new Int16Array(FRAME_LENGTH));
  }

  private emitFrame(samples: Int16Array): void {
    this.emittedFrameCount += 1;
    for (const listener of this.listeners) listener({ sampleRate: CALL_SAMPLE_RATE, samples });
  }
}

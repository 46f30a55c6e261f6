import type { PcmAudio } from '../../audio/PcmAudio';
import { CALL_SAMPLE_RATE } from '../../services/AiCallDialer';
import { FRAME_LENGTH, startFrameTimer } from './audioFrames';

interface Playback {
  samples: Int16Array;
  sentSampleCount: number;
  signal: AbortSignal | undefined;
  resolve(sentSampleCount: number): void;
}

/** Sends frames in real time, with silence between playbacks so that the trunk sees live media. */
export class AudioSender {
  private readonly playbacks: Playback[] = [];
  private readonly stopTimer: () => void;
  private sentFrameCount = 0;
  private isStopped = false;

  constructor(sendFrame: (samples: Int16Array) => void) {
    this.stopTimer = startFrameTimer((elapsedFrameCount) => {
      for (; this.sentFrameCount < elapsedFrameCount; this.sentFrameCount += 1) {
        sendFrame(this.readFrame());
      }
    });
  }

  /** Resolves with the number of samples sent. */
  async playAudio({ sampleRate, samples }: PcmAudio, signal?: AbortSignal): Promise<number> {
    if (sampleRate !== CALL_SAMPLE_RATE) {
      throw new RangeError(`sampleRate must be ${CALL_SAMPLE_RATE}, received ${sampleRate}`);
    }
    if (this.isStopped) return 0;
    return new Promise((resolve) => {
      this.playbacks.push({ samples, sentSampleCount: 0, signal, resolve });
    });
  }

  stop(): void {
    this.isStopped = true;
    this.stopTimer();
    for (const playback of this.playbacks.splice(0)) playback.resolve(playback.sentSampleCount);
  }

  private readFrame(): Int16Array {
    const frame = new Int16Array(FRAME_LENGTH);
    const [playback] = this.playbacks;
    if (!playback) return frame;

    if (!playback.signal?.aborted) {
      const samples = playback.samples.subarray(playback.sentSampleCount).subarray(0, FRAME_LENGTH);
      frame.set(samples);
      playback.sentSampleCount += samples.length;
    }
    if (playback.signal?.aborted || playback.sentSampleCount === playback.samples.length) {
      this.playbacks.shift();
      playback.resolve(playback.sentSampleCount);
    }
    return frame;
  }
}

import { concatenateSamples, type PcmAudio } from '../PcmAudio';

/** 20 ms of one channel. */
export interface Frame {
  samples: Int16Array;
  /** The offset from the start of the recording. */
  startMs: number;
  levelDb: number;
  isSpeech: boolean;
}

export function joinFrames(frames: Frame[], sampleRate: number): PcmAudio {
  return { sampleRate, samples: concatenateSamples(frames.map((frame) => frame.samples)) };
}
